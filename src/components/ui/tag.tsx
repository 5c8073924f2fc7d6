import { XStack } from '@tamagui/stacks';

import { atOpacity, type Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';

type Props = { label: string; icon?: IconName; tone?: Tone };

/** A small fact, such as a key, a count or "Pro". */
export function Tag({ label, icon, tone = 'accent' }: Props) {
  const colors = useColors();
  return (
    <XStack
      minWidth={28}
      maxWidth="100%"
      paddingHorizontal={8}
      paddingVertical={4}
      gap={4}
      alignItems="center"
      justifyContent="center"
      borderRadius={RADIUS.pill}
      backgroundColor={atOpacity(colors[tone], 0.1)}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text
        variant="caption"
        fontWeight="700"
        tone={tone}
        flexShrink={1}
        maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </XStack>
  );
}
