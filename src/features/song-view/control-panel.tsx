import { keyName, transposeKey } from '@salterio/core/music/key';
import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Glass } from '@/components/ui/glass';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS, TAB_BAR_HEIGHT } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { haptics } from '@/lib/haptics';

import type { SongSetup } from './store';

const FITTED = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.2,
  // iOS cannot shrink a set line height, so if that is a hair too tall the letters become specks.
  ...(Platform.OS === 'ios' && { lineHeight: undefined }),
};

type Props = {
  setup: SongSetup;
  onTranspose: (semitones: number) => void;
  onOpen: (sheet: 'key' | 'capo' | 'display') => void;
  /** The main action, at the end of the panel. */
  children?: ReactNode;
};

/** What a player reaches for in the middle of a song, floating under the thumb. */
export function ControlPanel({ setup, onTranspose, onOpen, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { key, capo, notation, instrument, lyricsOnly } = setup;
  const hasCapo = instrument === 'guitar' && !lyricsOnly;
  const shapes = keyName(transposeKey(key, -capo), notation);
  const sounding = keyName(key, notation);

  function step(semitones: number) {
    haptics.select();
    onTranspose(semitones);
  }

  return (
    <Glass radius={TAB_BAR_HEIGHT / 2} style={styles.panel}>
      {hasCapo && capo > 0 && (
        <Text
          aria-live="polite"
          variant="link"
          textAlign="center"
          paddingHorizontal={8}
          paddingTop={3}
          paddingBottom={7}
          maxFontSizeMultiplier={1.3}>
          {t('songView.capoSummary', { key: sounding, shapes })}
        </Text>
      )}
      <XStack alignItems="center">
        <XStack
          flexGrow={1}
          alignItems="center"
          borderRadius={RADIUS.pill}
          backgroundColor={colors.accentSoft}>
          <IconButton
            kind="plain"
            icon="remove"
            label={t('songView.keyDown')}
            onPress={() => step(-1)}
          />
          <Tap
            aria-label={t('songView.keyIs', { key: sounding })}
            style={styles.reading}
            onPress={() => onOpen('key')}>
            <Text
              {...FITTED}
              testID="key-label"
              variant={sounding.length > 3 ? 'button' : 'section'}
              fontWeight="800"
              tone="accent">
              {sounding}
            </Text>
            <Text {...FITTED} variant="caption" tone="secondary">
              {t('chart.key')}
            </Text>
          </Tap>
          <IconButton kind="plain" icon="add" label={t('songView.keyUp')} onPress={() => step(1)} />
        </XStack>
        {hasCapo && (
          <Tap
            aria-label={
              capo ? t('songView.capoWithShapes', { capo, shapes }) : t('songView.noCapo')
            }
            style={[styles.reading, styles.capo]}
            onPress={() => onOpen('capo')}>
            <Text {...FITTED} variant="section" fontWeight="800" tabular>
              {capo}
            </Text>
            <Text {...FITTED} variant="caption" tone="secondary">
              {t('songView.capo')}
            </Text>
          </Tap>
        )}
        <IconButton
          kind="plain"
          tone="text"
          size={44}
          icon="text"
          label={t('songView.display')}
          style={styles.display}
          onPress={() => onOpen('display')}
        />
        {children}
      </XStack>
    </Glass>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 6 },
  reading: {
    flexGrow: 1,
    flexBasis: 48,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
  },
  capo: { flexBasis: 44 },
  display: { flexGrow: 0.6 },
});
