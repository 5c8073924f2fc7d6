import { NOTATIONS, type Notation } from '@salterio/core/music/notation';
import { useTranslation } from 'react-i18next';

import { GroupRow } from '@/components/ui/group';
import { Segments } from '@/components/ui/segments';
import { Stepper } from '@/components/ui/stepper';

import { CHART_FONT_SIZE } from './chart-view';

type Choice<Value> = { value: Value; onChange: (value: Value) => void };

export function NotationSegments(choice: Choice<Notation>) {
  const { t } = useTranslation();
  const options = NOTATIONS.map((value) => ({ value, label: t(`chart.notations.${value}`) }));
  return <Segments {...choice} label={t('songView.notation')} options={options} />;
}

export function FontSizeRow(choice: Choice<number>) {
  const { t } = useTranslation();
  const label = t('songView.fontSize');
  return (
    <GroupRow label={label} trailing={<Stepper {...CHART_FONT_SIZE} {...choice} label={label} />} />
  );
}
