import { XStack } from '@tamagui/stacks';

import { atOpacity, type Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

type Props = {
  text: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

/** A soft strip that explains the content beside it. */
export function Notice({ text, icon = 'information-circle', tone = 'accent', action }: Props) {
  const colors = useColors();
  return (
    <XStack
      role={tone === 'danger' ? 'alert' : undefined}
      alignItems="center"
      gap={10}
      paddingHorizontal={12}
      borderRadius={RADIUS.field}
      backgroundColor={atOpacity(colors[tone], 0.1)}>
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="link" fontWeight="500" flex={1} paddingVertical={10}>
        {text}
      </Text>
      {action && <Button kind="plain" style={{ paddingHorizontal: 4 }} {...action} />}
    </XStack>
  );
}
