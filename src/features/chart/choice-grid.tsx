import { XStack } from '@tamagui/stacks';
import { StyleSheet } from 'react-native';

import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { haptics } from '@/lib/haptics';

type Choice = {
  label: string;
  caption?: string;
  /** What a screen reader says in place of the label and caption. */
  spoken?: string;
  /** Outlined, as the original key and the suggested capo are. */
  notable?: boolean;
};

type Props = {
  label: string;
  choices: Choice[];
  chosen: number;
  onChoose: (index: number) => void;
};

/** Twelve keys or twelve frets, four to a row. */
export function ChoiceGrid({ label, choices, chosen, onChoose }: Props) {
  const colors = useColors();
  return (
    <XStack role="radiogroup" aria-label={label} flexWrap="wrap" gap={8}>
      {choices.map((choice, index) => {
        const isChosen = index === chosen;
        const paint = {
          backgroundColor: isChosen ? colors.accent : colors.card,
          borderColor: isChosen || choice.notable ? colors.accent : colors.hairline,
        };
        return (
          <Tap
            key={index}
            role="radio"
            aria-checked={isChosen}
            aria-label={choice.spoken}
            style={[styles.choice, paint]}
            onPress={() => {
              haptics.select();
              onChoose(index);
            }}>
            <Text
              variant="heading"
              tone={isChosen ? 'onAccent' : 'text'}
              maxFontSizeMultiplier={1.2}>
              {choice.label}
            </Text>
            {choice.caption ? (
              <Text
                variant="caption"
                tone={isChosen ? 'onAccent' : 'secondary'}
                maxFontSizeMultiplier={1.2}>
                {choice.caption}
              </Text>
            ) : null}
          </Tap>
        );
      })}
    </XStack>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    flexBasis: '21%',
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
});
