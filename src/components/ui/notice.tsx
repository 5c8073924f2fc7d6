import { XStack } from '@tamagui/stacks';
import { useWindowDimensions } from 'react-native';

import { atOpacity, type Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Spoken } from './spoken';
import { Text } from './text';

/** An action that would leave the text less than this goes under it. */
const MIN_TEXT_WIDTH = 110;

type Props = {
  text: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

/** A soft strip that explains the content beside it. */
export function Notice({ text, icon = 'information-circle', tone = 'accent', action }: Props) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <XStack
      role={tone === 'danger' ? 'alert' : undefined}
      alignItems="center"
      justifyContent="flex-end"
      flexWrap="wrap"
      columnGap={10}
      paddingHorizontal={12}
      borderRadius={RADIUS.field}
      backgroundColor={atOpacity(colors[tone], 0.1)}>
      <Icon name={icon} size={18} tone={tone} />
      <Text
        variant="link"
        fontWeight="500"
        flexGrow={1}
        flexShrink={1}
        flexBasis={MIN_TEXT_WIDTH * Math.min(fontScale, 2)}
        paddingVertical={10}>
        {text}
      </Text>
      {action && <Button kind="plain" style={{ paddingHorizontal: 4 }} {...action} />}
      {tone === 'danger' && <Spoken alert text={text} />}
    </XStack>
  );
}
