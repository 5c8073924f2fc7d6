import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useAccount } from '@/lib/session';

import { useSuspension } from './moderation-api';

/** What a suspended user is told, with the moderator's reason. Null for everyone else. */
export function useSuspensionText(): string | null {
  const { t } = useTranslation();
  const suspended = useAccount()?.suspended ?? false;
  const reason = useSuspension(suspended).data?.reason;
  if (!suspended) return null;
  const because = reason && t('moderation.because', { reason: t(`moderation.reasons.${reason}`) });
  return [t('moderation.suspension'), because].filter(Boolean).join(' ');
}

export function SuspensionNotice() {
  const text = useSuspensionText();
  return text ? <Notice tone="danger" icon="ban" text={text} /> : null;
}
