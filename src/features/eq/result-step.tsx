import { adviseBand } from '@salterio/core/eq/advice';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Group, GroupRow } from '@/components/ui/group';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/lib/preferences';

import { BandRow } from './band-row';
import { Comparison } from './comparison';
import { Faders } from './faders';
import { StepScreen } from './step-screen';
import type { Measurement } from './store';

type Props = {
  latest: Measurement;
  before: Measurement | null;
  onAddPosition: (() => void) | null;
  onCompare: () => void;
  onStartOver: () => void;
};

export function ResultStep({ latest, before, onAddPosition, onCompare, onStartOver }: Props) {
  const { t } = useTranslation();
  const advice = latest.bands.map(adviseBand);
  const outcome = advice.some(Boolean) ? 'uneven' : 'even';
  const date = new Date(latest.measuredAt).toLocaleDateString(useLanguage());

  return (
    <StepScreen
      step="result"
      heading={t(`eq.outcomes.${outcome}.title`)}
      hint={t(`eq.outcomes.${outcome}.hint`)}
      lead={before && <Comparison before={before.bands} after={latest.bands} />}
      actions={<IconButton icon="refresh" label={t('eq.startOver')} onPress={onStartOver} />}
      footer={
        <Button large icon="git-compare-outline" label={t('eq.compare')} onPress={onCompare} />
      }>
      <Card>
        <Faders advice={advice} />
        <Text variant="detail" tone="secondary" textAlign="center">
          {t('eq.positions', { count: latest.positions })} · {date}
        </Text>
      </Card>
      {onAddPosition && (
        <Group>
          <GroupRow
            icon="walk-outline"
            label={t('eq.addPosition')}
            hint={t('eq.addPositionHint')}
            onPress={onAddPosition}
          />
        </Group>
      )}
      <Group title={t('eq.bands')}>
        {latest.bands.map((response, band) => (
          <BandRow key={band} band={band} response={response} before={before?.bands[band]} />
        ))}
      </Group>
      <Text variant="detail" tone="secondary" paddingHorizontal={14}>
        {t('eq.caveat')}
      </Text>
    </StepScreen>
  );
}
