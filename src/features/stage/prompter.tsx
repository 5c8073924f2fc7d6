import { clamp } from '@salterio/core/clamp';
import { promptAt } from '@salterio/core/stage/prompter';
import type { Stop } from '@salterio/core/stage/stops';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';

import { Text } from '@/components/ui/text';
import { GUTTER } from '@/constants/metrics';

import type { Part, Scene } from './use-scene';

const FIXED = { allowFontScaling: false, textAlign: 'center' } as const;

/** A generous guess of a bold name's width, in font sizes. Browsers cannot shrink text to fit. */
function emsOf(name: string): number {
  let ems = 0;
  for (const letter of name) ems += /m/i.test(letter) ? 1 : /[A-Z#+]/.test(letter) ? 0.8 : 0.64;
  return ems;
}

type ChordsProps = { now: string; next: string | null; width: number; height: number };

function Chords({ now, next, width, height }: ChordsProps) {
  const { t } = useTranslation();
  // Android throws at a font size of zero.
  const large = Math.max(1, Math.floor(height * 0.66));
  const small = Math.max(1, Math.floor(height * 0.2));
  return (
    <View style={[styles.chords, { width, height }]}>
      <Text
        {...FIXED}
        testID="current-chord"
        numberOfLines={1}
        fontWeight="800"
        fontSize={Math.min(large, width / emsOf(now))}
        lineHeight={large * 1.12}>
        {now}
      </Text>
      <View style={[styles.next, { height: small * 1.2 }]}>
        {next && (
          <>
            <Text variant="link" tone="tertiary" maxFontSizeMultiplier={1.2}>
              {t('stage.next')}
            </Text>
            <Text
              {...FIXED}
              testID="next-chord"
              tone="accent"
              fontWeight="800"
              fontSize={Math.min(small, (width - 80) / emsOf(next))}>
              {next}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

type Props = { scene: Scene; part: Part; stop: Stop };

/** The chord and the line of the moment, as large as the screen allows. */
export function Prompter({ scene, part, stop }: Props) {
  const { t } = useTranslation();
  const [box, setBox] = useState<LayoutRectangle | null>(null);
  const { width = 0, height = 0 } = box ?? {};
  const chord = scene.setup.lyricsOnly ? null : part.chordAt(stop);
  const { sung, singing, ahead, nextLines } = promptAt(part.chart, stop);
  const nextSong = nextLines.length === 0 && scene.items[scene.position.itemIndex + 1];

  const sideBySide = !!chord && width > height * 1.6;
  const chordBox = sideBySide ? { width: width * 0.46, height } : { width, height: height * 0.6 };
  const wordsArea = width * height - (chord ? chordBox.width * chordBox.height : 0);
  const wordSize = Math.round(clamp(Math.sqrt(wordsArea) / 9, 18, 64));

  return (
    <View
      style={[styles.prompter, sideBySide && styles.sideBySide]}
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}>
      {width > 0 && chord && (
        <Chords now={chord} next={part.chordAt(scene.nextStop)} {...chordBox} />
      )}
      {box && (
        <ScrollView
          tabIndex={0}
          style={styles.scroller}
          contentContainerStyle={[styles.words, (sideBySide || !chord) && styles.centred]}>
          <Text {...FIXED} testID="current-words" fontSize={wordSize} fontWeight="700">
            {sung}
            <Text {...FIXED} tone="accent" fontSize={wordSize} fontWeight="700">
              {singing}
            </Text>
            {ahead}
          </Text>
          {nextLines.map((line, index) => (
            <Text
              {...FIXED}
              key={index}
              tone="tertiary"
              fontSize={wordSize * 0.72}
              fontWeight="600">
              {line}
            </Text>
          ))}
          {nextSong && (
            <Text variant="heading" tone="tertiary" textAlign="center">
              {t('stage.nextSong', { title: nextSong.title, key: nextSong.key })}
            </Text>
          )}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompter: { flex: 1, minHeight: 0, marginHorizontal: GUTTER, overflow: 'hidden' },
  sideBySide: { flexDirection: 'row' },
  chords: { justifyContent: 'center' },
  next: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12 },
  scroller: { flex: 1 },
  words: { flexGrow: 1, gap: 10, paddingVertical: 10 },
  centred: { justifyContent: 'center' },
});
