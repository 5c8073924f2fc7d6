import type { ClipSummary } from '@salterio/core/contracts/harmonizer';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/lib/preferences';

const MOMENT = { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' } as const;

/** A clip's own title, or else one from when it was made. */
export function useClipTitle({ title, createdAt }: ClipSummary): string {
  const { t } = useTranslation();
  const moment = new Date(createdAt).toLocaleString(useLanguage(), MOMENT);
  return title || t('harmonizer.untitled', { moment });
}
