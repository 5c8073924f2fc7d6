import type { Chart } from '@salterio/core/chart/model';
import type { ChartPosition } from '@salterio/core/chart/positions';
import { chordViewer } from '@salterio/core/chart/view';
import type { Setlist, SetlistItem } from '@salterio/core/contracts/setlists';
import { soundingKeyOf } from '@salterio/core/setlists/item-chart';
import { locate } from '@salterio/core/stage/position';
import { viewFor } from '@salterio/core/stage/reading';
import { stepFrom, stopIndexAt, stopsOf, type Step, type Stop } from '@salterio/core/stage/stops';
import { useMemo } from 'react';

import { leaderIdOf, useSetlistItems } from '@/features/setlists/collections';
import { useItemChart } from '@/features/setlists/use-item-chart';
import { useAccount } from '@/lib/session';

import { usePlayerSetup, type PlayerSetup } from './player-store';
import { stageActions, useStageLeaderId, useStagePosition } from './store';

function readAs(
  chart: Chart,
  itemKey: string,
  setup: Pick<PlayerSetup, 'reading' | 'capo' | 'notation'>,
) {
  const soundingKey = soundingKeyOf(chart, itemKey);
  const view = { ...viewFor(setup.reading, soundingKey, setup.capo), notation: setup.notation };
  const viewChord = chordViewer(chart, view);
  const chordAt = (stop: Stop | undefined) => (stop?.chord ? viewChord(stop.chord).name : null);
  return { chart, soundingKey, view, stops: stopsOf(chart), chordAt };
}

/** The current song in this player's terms. */
export type Part = ReturnType<typeof readAs>;

function usePart(item: SetlistItem | undefined, { reading, capo, notation }: PlayerSetup) {
  const { chart, error, refetch } = useItemChart(item);
  const key = item?.key ?? '';
  const part = useMemo(
    () => chart && readAs(chart, key, { reading, capo, notation }),
    [chart, key, reading, capo, notation],
  );
  return { part, error, refetch };
}

export type Scene = ReturnType<typeof useScene>;

/** Everything that Stage and its dock show of the moment. */
export function useScene(setlist: Setlist) {
  const items = useSetlistItems(setlist.id);
  const position = locate(items, useStagePosition());
  const item = items.at(position.itemIndex);
  const setup = usePlayerSetup(item);
  const { part, error, refetch } = usePart(item, setup);
  // Read ahead, so that turning to the next song never waits.
  useItemChart(items.at(position.itemIndex + 1));
  const leaderId = useStageLeaderId() ?? leaderIdOf(setlist);
  const myId = useAccount()?.id;
  const stops = part?.stops ?? [];
  // A chart that has yet to arrive has no stops either, and a step must not run off its end.
  const loading = !part && !error;
  const stopIndex = stopIndexAt(stops, position);

  return {
    setlist,
    items,
    item,
    position,
    setup,
    part,
    failure: error && { error, onRetry: refetch },
    stop: stops.at(stopIndex),
    nextStop: stops.at(stopIndex + 1),
    leads: leaderId === myId,
    destination: (step: Step) =>
      loading && step.by !== 'song' ? null : stepFrom({ items, stops, position }, step),
    jumpTo: ({ sectionIndex, chordIndex }: ChartPosition) =>
      stageActions.move({ ...position, sectionIndex, chordIndex }),
  };
}
