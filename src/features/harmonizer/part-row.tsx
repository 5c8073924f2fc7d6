import type { HarmonyPart } from '@salterio/core/harmonizer/voices';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Cover } from '@/components/ui/cover';
import { Text } from '@/components/ui/text';

import { PART_LOOKS } from './part-look';

type Props = {
  part: HarmonyPart;
  /** The note that the part began last. */
  note?: string;
  muted: boolean;
  solo: boolean;
  onToggle: (control: 'muted' | 'solo', part: HarmonyPart) => void;
};

/** One part's strip of the mixer. */
export function PartRow({ part, note, muted, solo, onToggle }: Props) {
  const { t } = useTranslation();
  const { hue, icon } = PART_LOOKS[part];
  const name = t(`harmonizer.parts.${part}`);
  return (
    <XStack alignItems="center" gap={6} paddingLeft={12} paddingRight={8} paddingVertical={6}>
      <Cover hue={hue} size={38} radius={19} {...(note ? { text: note } : { icon })} />
      <Text variant="row" flex={1} marginLeft={4}>
        {name}
      </Text>
      <Chip
        label={t('harmonizer.solo')}
        aria-label={`${t('harmonizer.solo')}: ${name}`}
        selected={solo}
        onPress={() => onToggle('solo', part)}
      />
      <IconButton
        role="checkbox"
        aria-checked={muted}
        kind={muted ? 'danger' : 'neutral'}
        size={34}
        icon={muted ? 'volume-mute' : 'volume-high'}
        label={`${t('harmonizer.mute')}: ${name}`}
        onPress={() => onToggle('muted', part)}
      />
    </XStack>
  );
}
