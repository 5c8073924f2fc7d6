import type { SermonOutline } from '@salterio/core/contracts/sermons';
import { writtenPoints } from '@salterio/core/sermons/outline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Cover, hueOf } from '@/components/ui/cover';
import { Row } from '@/components/ui/row';

type Props = { outline: SermonOutline; trailing?: ReactNode; onPress: () => void };

export function OutlineRow({ outline, ...row }: Props) {
  const { t } = useTranslation();
  const points = t('sermons.pointCount', { count: writtenPoints(outline).length });
  return (
    <Row
      {...row}
      title={outline.title.trim() || t('sermons.untitled')}
      subtitle={[outline.passage.trim(), points].filter(Boolean).join(' · ')}
      leading={<Cover hue={hueOf(outline.id)} icon="document-text" />}
    />
  );
}
