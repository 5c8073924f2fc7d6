import {
  chapterBeside,
  type ChapterPlace,
  formatChapter,
  formatPassage,
  rangesOf,
  type WordedVerse,
} from '@salterio/core/bible/passage';
import type { BibleVersion } from '@salterio/core/contracts/bible';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Glass } from '@/components/ui/glass';
import { Text } from '@/components/ui/text';
import { FORM_WIDTH, RADIUS } from '@/constants/metrics';
import { useBottomSpace } from '@/hooks/use-bottom-space';
import { useLanguage } from '@/lib/preferences';

import { VerseActions } from './verse-actions';

function Dock({ children }: { children: ReactNode }) {
  const bottom = useBottomSpace() - 4;
  return (
    <View style={[styles.line, { bottom }]}>
      <Glass radius={RADIUS.dock} style={styles.glass}>
        {children}
      </Glass>
    </View>
  );
}

type ChapterDockProps = {
  place: ChapterPlace;
  onOpen: (place: ChapterPlace) => void;
  onChoose: () => void;
};

export function ChapterDock({ place, onOpen, onChoose }: ChapterDockProps) {
  const { t } = useTranslation();
  const name = formatChapter(place, useLanguage());
  const [previous, next] = [chapterBeside(place, -1), chapterBeside(place, 1)];
  return (
    <Dock>
      <XStack alignItems="center">
        <IconButton
          kind="soft"
          size={44}
          icon="chevron-back"
          label={t('bible.previousChapter')}
          disabled={!previous}
          onPress={() => previous && onOpen(previous)}
        />
        <Button
          kind="plain"
          compact
          icon="grid-outline"
          label={name}
          aria-label={`${t('bible.chooseChapter')}: ${name}`}
          style={{ flex: 1 }}
          onPress={onChoose}
        />
        <IconButton
          kind="soft"
          size={44}
          icon="chevron-forward"
          label={t('bible.nextChapter')}
          disabled={!next}
          onPress={() => next && onOpen(next)}
        />
      </XStack>
    </Dock>
  );
}

type SelectionDockProps = { verses: WordedVerse[]; version: BibleVersion; onClear: () => void };

export function SelectionDock({ verses, version, onClear }: SelectionDockProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Dock>
      <YStack>
        <XStack alignItems="center" paddingLeft={14}>
          <Text aria-live="polite" variant="row" flex={1} numberOfLines={1}>
            {formatPassage(rangesOf(verses), language)}
          </Text>
          <IconButton
            kind="neutral"
            size={30}
            icon="close"
            label={t('bible.clearSelection')}
            onPress={onClear}
          />
        </XStack>
        <VerseActions verses={verses} version={version} />
      </YStack>
    </Dock>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 10,
    right: 10,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  glass: { width: '100%', maxWidth: FORM_WIDTH, padding: 7 },
});
