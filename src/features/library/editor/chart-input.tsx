import type { DraftFormat } from '@salterio/core/library/song-draft';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/card';
import { MONOSPACE } from '@/constants/type';
import { useColors } from '@/hooks/use-colors';

const FONT_SIZE = 14;
const PADDING = 14;
/** A little over the 0.6 em of the platforms' monospaced fonts. */
const LETTER_WIDTH = FONT_SIZE * 0.62;
const MAX_UNWRAPPED_LETTERS = 200;

type Props = {
  text: string;
  format: DraftFormat;
  onChange: (text: string) => void;
  onFocusChange: (focused: boolean) => void;
  /** How far down the text the caret is, from 0 to 1. */
  onCaretMove: (share: number) => void;
};

export function ChartInput({ text, format, onChange, onFocusChange, onCaretMove }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [focused, setFocused] = useState(false);
  const [paneWidth, setPaneWidth] = useState(0);
  const lines = text.split('\n');
  // A wrapped line would part the chords from their syllables, so the field scrolls sideways.
  const longest =
    format === 'text' ? lines.reduce((most, { length }) => Math.max(most, length), 0) : 0;
  const textWidth =
    (Math.min(longest, MAX_UNWRAPPED_LETTERS) + 2) * LETTER_WIDTH * fontScale + 2 * PADDING;

  function reportFocus(now: boolean) {
    setFocused(now);
    onFocusChange(now);
  }

  return (
    <Card
      flex={1}
      flexBasis={0}
      minWidth={0}
      padding={0}
      overflow="hidden"
      borderWidth={1}
      borderColor={focused ? colors.accent : colors.hairline}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setPaneWidth(nativeEvent.layout.width)}>
        <TextInput
          multiline
          aria-label={t('library.editor.text')}
          placeholder={t(`library.editor.examples.${format}`)}
          placeholderTextColor={colors.tertiary}
          keyboardAppearance={colors.scheme}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          value={text}
          onChangeText={onChange}
          onFocus={() => reportFocus(true)}
          onBlur={() => reportFocus(false)}
          onSelectionChange={({ nativeEvent: { selection } }) =>
            onCaretMove((text.slice(0, selection.start).split('\n').length - 1) / lines.length)
          }
          style={[styles.input, { width: Math.max(textWidth, paneWidth), color: colors.text }]}
        />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  input: {
    padding: PADDING,
    paddingTop: PADDING,
    fontFamily: MONOSPACE,
    fontSize: FONT_SIZE,
    lineHeight: 20,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
