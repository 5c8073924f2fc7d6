import { View } from '@tamagui/core';
import { useTranslation } from 'react-i18next';

import { Spoken } from '@/components/ui/spoken';
import { Tag } from '@/components/ui/tag';

import { useStageLink } from './store';

const LOOKS = {
  live: { icon: 'radio', tone: 'success' },
  reconnecting: { icon: 'sync', tone: 'paid' },
  offline: { icon: 'cloud-offline', tone: 'danger' },
} as const;

export function LinkBadge() {
  const { t } = useTranslation();
  const link = useStageLink();
  const label = t(`stage.link.${link}`);
  return (
    <View testID="stage-link" aria-live="polite">
      <Tag {...LOOKS[link]} label={label} />
      <Spoken text={label} />
    </View>
  );
}
