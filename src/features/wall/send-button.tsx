import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { SuspensionNotice } from '@/features/moderation/suspension';
import { errorText } from '@/lib/i18n/error-text';
import { useAccount } from '@/lib/session';

type Props = {
  label: string;
  /** Who will see it. */
  audience: string;
  sending: { isPending: boolean; error: unknown };
  /** How much of the draft's file has gone up, from 0 to 1. */
  uploaded: number;
  onPress: () => void;
};

/** The foot of a draft: its upload's progress, why it failed, and the button that sends it. */
export function SendButton({ label, audience, sending, uploaded, onPress }: Props) {
  const { t } = useTranslation();
  const { isPending, error } = sending;
  if (useAccount()?.suspended) return <SuspensionNotice />;
  return (
    <>
      {error ? (
        <Notice
          tone="danger"
          icon="alert-circle"
          text={`${errorText(error)} ${t('wall.compose.kept')}`}
        />
      ) : (
        <Text variant="detail" tone="secondary" textAlign="center">
          {audience}
        </Text>
      )}
      {isPending && uploaded > 0 && (
        <ProgressBar label={t('wall.compose.uploading')} share={uploaded} />
      )}
      <Button large label={error ? t('common.retry') : label} busy={isPending} onPress={onPress} />
    </>
  );
}
