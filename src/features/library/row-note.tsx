import { XStack } from '@tamagui/stacks';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/colors';

/** A third line in a song's row. */
export function RowNote({ icon, text, tone }: { icon: IconName; text: string; tone: Tone }) {
  return (
    <XStack alignItems="center" gap={4}>
      <Icon name={icon} size={13} tone={tone} />
      <Text variant="caption" tone={tone} flexShrink={1}>
        {text}
      </Text>
    </XStack>
  );
}
