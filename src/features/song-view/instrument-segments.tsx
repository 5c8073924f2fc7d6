import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/ui/segments';
import { CHART_INSTRUMENTS, type ChartInstrument } from '@/features/chart/chord-diagram';

type Props = { value: ChartInstrument; onChange: (instrument: ChartInstrument) => void };

export function InstrumentSegments(props: Props) {
  const { t } = useTranslation();
  return (
    <Segments
      {...props}
      label={t('songView.instrument')}
      options={CHART_INSTRUMENTS.map((value) => ({
        value,
        label: t(`chart.instruments.${value}`),
      }))}
    />
  );
}
