import { wallViewOf } from '@salterio/core/cast/wall-view';
import type { CastSession } from '@salterio/core/contracts/cast';
import { YStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { FLOATING_SHADOW, RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

/** A bold letter's mean width in ems, with some slack for where lines break. */
const LETTER_EMS = 0.58;
const SMALLEST_FONT = 5;

/** The church screen measures its text. A phone cannot before drawing it, so this estimates. */
function fontSizeFor(text: string, width: number): number {
  const lengths = text.split('\n').map((line) => line.length);
  const heightAt = (size: number) =>
    lengths.reduce(
      (rows, length) => rows + Math.ceil((length * LETTER_EMS * size) / (width * 0.88)),
      0,
    ) *
    size *
    1.25;
  let size = Math.round(width / 16);
  while (size > SMALLEST_FONT && heightAt(size) > width * 0.42) size--;
  return size;
}

/** What the church screen shows now. */
export function WallPreview({ session }: { session: CastSession }) {
  const { t } = useTranslation();
  const { hairline } = useColors();
  const [width, setWidth] = useState(300);
  const { text, caption, colors, keepLines } = wallViewOf(session);
  const longest = Math.max(...text.split('\n').map((line) => line.length));
  const unwrapped = (width * 0.88) / (longest * LETTER_EMS);
  const fitting = fontSizeFor(text, width);
  const fontSize = keepLines && unwrapped >= width / 32 ? Math.min(fitting, unwrapped) : fitting;

  return (
    <LinearGradient
      role="group"
      aria-label={t('cast.preview')}
      colors={[colors.top, colors.bottom]}
      style={[styles.wall, { borderColor: hairline }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <YStack flex={1} minHeight={0} alignItems="center" justifyContent="center" gap={6}>
        {text ? (
          <Text {...PICTURED} color={colors.text} fontSize={fontSize} fontWeight="700">
            {text}
          </Text>
        ) : (
          <>
            <Icon
              name={session.blackout ? 'eye-off-outline' : 'tv-outline'}
              size={28}
              color={colors.caption}
            />
            <Text {...PICTURED} variant="link" color={colors.caption}>
              {t(
                session.blackout
                  ? 'cast.blackout'
                  : session.following
                    ? 'cast.waitingForBand'
                    : 'cast.nothingYet',
              )}
            </Text>
          </>
        )}
      </YStack>
      <Text {...PICTURED} variant="caption" color={colors.caption} numberOfLines={1}>
        {caption}
      </Text>
    </LinearGradient>
  );
}

const PICTURED = { textAlign: 'center', maxWidth: '100%', allowFontScaling: false } as const;

const styles = StyleSheet.create({
  wall: {
    width: '100%',
    aspectRatio: 16 / 9,
    paddingHorizontal: '5%',
    paddingVertical: '2.5%',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
});
