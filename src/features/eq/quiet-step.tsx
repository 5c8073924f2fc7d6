import type { BandLevels } from '@salterio/core/eq/bands';
import { QUIET_ROOM_SECONDS } from '@salterio/core/rules/eq';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';

import { LiveBands } from './live-bands';
import { StepScreen } from './step-screen';
import { type BandMeter, useAverage } from './use-band-meter';

type Props = { meter: BandMeter; onMeasured: (levels: BandLevels) => void; onCancel: () => void };

export function QuietStep({ meter: { reading }, onMeasured, onCancel }: Props) {
  const { t } = useTranslation();
  const share = useAverage(reading, QUIET_ROOM_SECONDS, ({ levels }) => onMeasured(levels));
  return (
    <StepScreen
      step="quiet"
      heading={t('eq.quiet')}
      hint={t('eq.quietHint')}
      onBack={onCancel}
      footer={<Button large kind="neutral" label={t('common.cancel')} onPress={onCancel} />}>
      <Card>
        <LiveBands quiet={reading?.live.levels} />
      </Card>
      <ProgressBar label={t('eq.quiet')} share={share} />
    </StepScreen>
  );
}
