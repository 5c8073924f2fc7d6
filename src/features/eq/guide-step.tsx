import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Group, GroupRow } from '@/components/ui/group';
import { Notice } from '@/components/ui/notice';

import { RoomPlan } from './room-plan';
import { StepScreen } from './step-screen';
import { useMeasurements } from './store';

const POINTS = [
  { name: 'connect', icon: 'git-commit-outline' },
  { name: 'stand', icon: 'walk-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
] as const;

export function GuideStep({
  onStart,
  onShowLast,
}: {
  onStart: () => void;
  onShowLast: () => void;
}) {
  const { t } = useTranslation();
  const { latest } = useMeasurements();
  return (
    <StepScreen
      step="guide"
      heading={t('eq.guide')}
      hint={t('eq.guideHint')}
      footer={
        <>
          <Button large label={t('eq.start')} onPress={onStart} />
          {latest && <Button kind="plain" label={t('eq.showLast')} onPress={onShowLast} />}
        </>
      }>
      <Notice tone="paid" icon="warning" text={t('eq.volumeWarning')} />
      <RoomPlan />
      <Group>
        {POINTS.map(({ name, icon }) => (
          <GroupRow
            key={name}
            icon={icon}
            label={t(`eq.points.${name}.title`)}
            hint={t(`eq.points.${name}.hint`)}
          />
        ))}
      </Group>
    </StepScreen>
  );
}
