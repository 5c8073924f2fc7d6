import type { ClipSummary } from '@salterio/core/contracts/harmonizer';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Cover, hueOf } from '@/components/ui/cover';
import { Row } from '@/components/ui/row';
import { Tag } from '@/components/ui/tag';

import { useClipTitle } from './use-clip-title';

const STATUS_TONES = { queued: 'accent', done: 'secondary', failed: 'danger' } as const;

export function ClipRow({ clip }: { clip: ClipSummary }) {
  const { t } = useTranslation();
  const { id, status, saved, voices } = clip;
  const settled = saved && status === 'done';
  return (
    <Row
      title={useClipTitle(clip)}
      subtitle={
        voices.length === 1
          ? t(`harmonizer.parts.${voices[0]}`)
          : t('harmonizer.severalVoices', { number: voices.length })
      }
      leading={<Cover hue={hueOf(id)} icon="musical-notes" />}
      trailing={
        !settled && <Tag label={t(`harmonizer.statuses.${status}`)} tone={STATUS_TONES[status]} />
      }
      onPress={() => router.push({ pathname: '/harmonizer/[id]', params: { id } })}
    />
  );
}
