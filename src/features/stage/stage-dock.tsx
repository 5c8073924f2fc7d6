import type { Setlist } from '@salterio/core/contracts/setlists';
import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Cover } from '@/components/ui/cover';
import { Glass } from '@/components/ui/glass';
import { Rising } from '@/components/ui/motion';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { DOCK_HEIGHT, RADIUS, WIDE_FROM } from '@/constants/metrics';
import { useSetlist } from '@/features/setlists/collections';
import { stageRoute } from '@/features/setlists/routes';
import { CONTEXT_HUES } from '@/features/setlists/setlist-row';
import { useSyncReady } from '@/features/sync/collection';

import { LinkBadge } from './link-badge';
import { stageActions, useStageId } from './store';
import { useScene } from './use-scene';

const useDockedSetlist = () => useSetlist(useStageId() ?? '');

export const useStageDockShown = () => useDockedSetlist() !== undefined;

function Dock({ setlist }: { setlist: Setlist }) {
  const { t } = useTranslation();
  const roomy = useWindowDimensions().width >= 360;
  const { item, part, stop, leads, destination } = useScene(setlist);
  const title = item?.title ?? setlist.name;
  const next = destination({ by: 'chord', way: 1 });

  return (
    <Glass radius={RADIUS.dock} style={styles.glass}>
      <Tap
        feel="row"
        testID="stage-dock"
        accessibilityHint={t('setlists.openStage')}
        style={styles.summary}
        onPress={() => router.push(stageRoute(setlist.id))}>
        {roomy && (
          <Cover hue={CONTEXT_HUES[setlist.context]} icon="musical-notes" size={40} radius={20} />
        )}
        <YStack flex={1} minWidth={0} gap={1} alignItems="flex-start" paddingLeft={roomy ? 0 : 8}>
          <Text variant="link" maxWidth="100%" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
          <LinkBadge />
        </YStack>
        <Text
          variant="section"
          fontWeight="800"
          tone="accent"
          numberOfLines={1}
          flexShrink={0}
          maxFontSizeMultiplier={1.2}>
          {part?.chordAt(stop)}
        </Text>
      </Tap>
      {leads && (
        <IconButton
          kind="primary"
          icon="chevron-forward"
          label={t('stage.steps.chord.next')}
          disabled={!next}
          onPress={() => next && stageActions.move(next)}
        />
      )}
      <IconButton
        kind="plain"
        tone="secondary"
        icon="close"
        label={t('stage.leave')}
        onPress={stageActions.leave}
      />
    </Glass>
  );
}

/** Keeps the live song, chord and connection in view on every tab. */
export function StageDock() {
  const setlist = useDockedSetlist();
  const ready = useSyncReady();
  useEffect(() => {
    if (ready) stageActions.resume();
  }, [ready]);
  if (!setlist) return null;
  return (
    <Rising style={styles.dock}>
      <Dock setlist={setlist} />
    </Rising>
  );
}

const styles = StyleSheet.create({
  dock: { width: '100%', maxWidth: WIDE_FROM, paddingHorizontal: 4 },
  glass: { height: DOCK_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 9,
  },
});
