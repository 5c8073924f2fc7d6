import { octaveOf, type Pitch } from '@salterio/core/tuner/pitch';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { useSettled } from '@/hooks/use-settled';
import { haptics } from '@/lib/haptics';

import { useNoteNames } from './use-note-names';
import { useReading } from './use-tuner';

/** A string passes through its pitch on the way; it is tuned once it stays there. */
const HELD_MS = 600;

type ButtonProps = {
  string: Pitch;
  index: number;
  locked: boolean;
  marksTuned: boolean;
  onPress: () => void;
};

function StringButton({ string, index, locked, marksTuned, onPress }: ButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { nameOf, fullNameOf } = useNoteNames();
  const isNearest = useReading(({ nearestString }) => nearestString === index) ?? false;
  const soundsInTune = useSettled(
    useReading(({ heard, target, verdict }) =>
      marksTuned && heard.midi === string.midi && target.midi === string.midi
        ? verdict === 'inTune'
        : null,
    ),
    HELD_MS,
  );
  const [tuned, setTuned] = useState(false);
  if (soundsInTune !== null && soundsInTune !== tuned) setTuned(soundsInTune);

  const name = nameOf(string.note);
  const tone = locked ? 'onAccent' : isNearest ? 'accent' : 'text';
  const paint = {
    backgroundColor: locked ? colors.accent : isNearest ? colors.accentSoft : colors.card,
    borderColor: locked || isNearest ? colors.accent : colors.card,
  };
  return (
    <Tap
      role="checkbox"
      aria-checked={locked}
      aria-label={t(
        tuned ? 'tuner.tunedString' : isNearest ? 'tuner.nearestString' : 'tuner.string',
        { note: fullNameOf(string) },
      )}
      style={[styles.string, paint]}
      onPress={onPress}>
      <Text variant={name.length > 2 ? 'button' : 'section'} tone={tone} allowFontScaling={false}>
        {name}
      </Text>
      <XStack alignItems="center" gap={2}>
        {locked && <Icon name="lock-closed" size={10} tone={tone} />}
        <Text
          variant="caption"
          tone={tone === 'text' ? 'secondary' : tone}
          allowFontScaling={false}>
          {octaveOf(string.midi)}
        </Text>
      </XStack>
      {tuned && (
        <View
          position="absolute"
          top={-7}
          right={-4}
          padding={2}
          borderRadius={RADIUS.pill}
          backgroundColor={colors.success}>
          <Icon name="checkmark" size={13} tone="onAccent" />
        </View>
      )}
    </Tap>
  );
}

type Props = {
  strings: Pitch[];
  locked: Pitch | null;
  /** False while the microphone may be hearing the drone instead of a string. */
  marksTuned: boolean;
  onLock: (string: Pitch | null) => void;
};

export function StringRow({ strings, locked, marksTuned, onLock }: Props) {
  return (
    <XStack flexWrap="wrap" justifyContent="center" gap={4}>
      {strings.map((string, index) => (
        <StringButton
          key={string.midi}
          string={string}
          index={index}
          marksTuned={marksTuned}
          locked={string === locked}
          onPress={() => {
            haptics.select();
            onLock(string === locked ? null : string);
          }}
        />
      ))}
    </XStack>
  );
}

const styles = StyleSheet.create({
  string: {
    flexGrow: 1,
    flexBasis: 44,
    maxWidth: 72,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 2,
  },
});
