import type { Setlist } from '@salterio/core/contracts/setlists';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ColorScope } from '@/components/ui/color-scope';
import { Page } from '@/components/ui/screen';
import { GUTTER } from '@/constants/metrics';
import { SessionNotice } from '@/features/accounts/session-notice';
import { WithSetlist } from '@/features/setlists/with-setlist';
import { useStayAwake } from '@/hooks/use-stay-awake';

import { Controls } from './controls';
import { SectionStrip } from './section-strip';
import { SongPane } from './song-pane';
import { ReadingTools, StageHeader } from './stage-header';
import { FollowerNotice, TeamNote } from './stage-notices';
import { StageSheets, type StageSheet } from './stage-sheets';
import { stageActions, useIsAlone, useStageId, useStageLink, useStagePosition } from './store';
import { useScene, type Scene } from './use-scene';

const SHORT_UNDER = 520;

/** Until the first move, Stage means "the first song", which a reordering would change. */
function usePinnedSong({ leads, position }: Scene) {
  const adrift = useStagePosition().itemId === null;
  const live = useStageLink() === 'live';
  useEffect(() => {
    if (leads && live && adrift && position.itemId) stageActions.move(position);
  }, [leads, live, adrift, position]);
}

function Stage({ setlist }: { setlist: Setlist }) {
  const { t } = useTranslation();
  const scene = useScene(setlist);
  const { items, item, part, stop, position, setup, leads } = scene;
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const [opened, setOpened] = useState<StageSheet | null>(null);
  const alone = useIsAlone();
  usePinnedSong(scene);
  useStayAwake();

  const steers = leads || alone;
  const sideways = width > height && height < SHORT_UNDER;
  const tools = part && <ReadingTools part={part} setup={setup} leads={leads} onOpen={setOpened} />;
  const controls = steers && item && <Controls scene={scene} hearsKeys={opened === null} />;
  const note = !!item?.note && <TeamNote note={item.note} lines={height < 700 ? 2 : 3} />;
  const noteBeside = sideways && !!controls;

  return (
    <View style={[styles.fill, { paddingBottom: Math.max(bottom, sideways ? 4 : 12) }]}>
      <StageHeader
        title={item?.title ?? setlist.name}
        place={position.itemIndex + 1}
        total={items.length}
        onOpen={setOpened}>
        {sideways && tools}
      </StageHeader>
      <View style={[styles.fill, sideways && styles.row]}>
        <View style={styles.fill}>
          <View style={styles.notices}>
            {!sideways && tools}
            <SessionNotice text={t('stage.sessionEnded')} />
            {!leads && <FollowerNotice />}
            {!noteBeside && note}
          </View>
          <SongPane scene={scene} steers={steers} onAddSong={() => setOpened('songs')} />
          {part && stop && (
            <SectionStrip
              key={position.itemId}
              chart={part.chart}
              itemId={position.itemId}
              itemIndex={position.itemIndex}
              current={stop.sectionIndex}
              steers={steers}
            />
          )}
        </View>
        {controls && (
          <ScrollView
            bounces={false}
            style={sideways ? styles.beside : styles.below}
            contentContainerStyle={styles.controls}>
            {noteBeside && <View style={styles.sideNote}>{note}</View>}
            {controls}
          </ScrollView>
        )}
      </View>
      <StageSheets
        setlist={setlist}
        items={items}
        item={item}
        part={part}
        setup={setup}
        leads={leads}
        opened={opened}
        onOpen={setOpened}
      />
    </View>
  );
}

function DarkStage({ setlist }: { setlist: Setlist }) {
  const { id } = setlist;
  const entered = useStageId() === id;
  const focused = useIsFocused();
  useFocusEffect(useCallback(() => stageActions.enter(id), [id]));
  return (
    <ColorScope scheme="dark">
      {focused && <StatusBar style="light" />}
      <Page>{entered && <Stage setlist={setlist} />}</Page>
    </ColorScope>
  );
}

export function StageScreen() {
  return <WithSetlist>{(setlist) => <DarkStage setlist={setlist} />}</WithSetlist>;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minHeight: 0, minWidth: 0 },
  row: { flexDirection: 'row' },
  notices: { gap: 6, paddingTop: 4, paddingLeft: GUTTER, paddingRight: GUTTER - 3 },
  below: { flexGrow: 0, flexShrink: 0 },
  beside: { flexGrow: 0, flexShrink: 0, width: '38%', minWidth: 290 },
  sideNote: { flexGrow: 1, paddingHorizontal: 12, paddingBottom: 6 },
  controls: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: 6 },
});
