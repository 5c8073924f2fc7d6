import { stageEvents, type StagePosition } from '@salterio/core/contracts/stage';
import { STAGE_MEMORY_HOURS, TICK_MS } from '@salterio/core/rules/stage';
import {
  createStageClient,
  type StageClient,
  type StageMemory,
  type StageView,
} from '@salterio/core/stage/client';
import { TOP_OF_LIST } from '@salterio/core/stage/position';
import { HOUR_MS } from '@salterio/core/time';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { setlists } from '@/features/setlists/collections';
import { connectionActions, useIsOffline } from '@/lib/connection';
import { onForeground } from '@/lib/foreground';
import { sessionActions } from '@/lib/session';
import { holdSocket, onSocketEvent, onSocketLost, sendSocketEvent } from '@/lib/socket';
import { rememberedStore } from '@/lib/storage/remembered';

type Visit = { setlistId: string; memory: StageMemory; movedAtMs: number };

const useLastVisit = rememberedStore<{ visit: Visit | null }>('stage', { visit: null });

const NOWHERE: StageView & { setlistId: string | null } = {
  setlistId: null,
  position: TOP_OF_LIST,
  leaderId: null,
  link: 'reconnecting',
  leader: 'present',
  apart: false,
  alone: false,
};
const useStore = create(() => NOWHERE);

/** The one Stage that this device is on, whichever screen is in front. */
export const useStageId = () => useStore((state) => state.setlistId);
export const useStagePosition = () => useStore((state) => state.position);
export const useStageLeaderId = () => useStore((state) => state.leaderId);
export const useLeaderStatus = () => useStore((state) => state.leader);
export const useIsApart = () => useStore((state) => state.apart);
export const useIsAlone = () => useStore((state) => state.alone);

export function useStageLink() {
  const link = useStore((state) => state.link);
  return useIsOffline() && link !== 'live' ? 'offline' : link;
}

let current: { client: StageClient; close: () => void } | undefined;

function show(setlistId: string, client: StageClient) {
  if (current?.client !== client) return;
  const before = useStore.getState();
  const { position, ...view } = client.view();
  const moved = !shallow(position, before.position);
  const next = { ...view, setlistId, position: moved ? position : before.position };
  if (shallow(next, before)) return;
  useStore.setState(next);
  useLastVisit.setState(({ visit }) => ({
    visit: {
      setlistId,
      memory: client.memory(),
      movedAtMs: visit && before.setlistId && !moved ? visit.movedAtMs : Date.now(),
    },
  }));
}

function connect(setlistId: string, userId: string, memory?: StageMemory) {
  const client: StageClient = createStageClient({
    setlistId,
    userId,
    memory,
    send: sendSocketEvent,
    now: Date.now,
    onChange: () => show(setlistId, client),
  });
  const beat = setInterval(client.tick, TICK_MS);
  const stops = [
    () => clearInterval(beat),
    // A phone that slept may hold a socket that is long dead.
    onForeground(client.doubt),
    onSocketEvent(stageEvents.state, client.hear),
    onSocketLost(() => client.setConnected(false)),
    holdSocket(() => client.setConnected(true)),
    connectionActions.onChange((offline) => offline && client.doubt()),
    setlists.subscribe(() => setlists.get(setlistId) || stageActions.leave()),
  ];
  current = { client, close: () => stops.forEach((stop) => stop()) };
  show(setlistId, client);
}

export const stageActions = {
  enter(setlistId: string) {
    const userId = sessionActions.account()?.id;
    if (!userId || useStore.getState().setlistId === setlistId) return;
    const { visit } = useLastVisit.getState();
    stageActions.leave();
    connect(setlistId, userId, visit?.setlistId === setlistId ? visit.memory : undefined);
  },

  /** Returns to the Stage that the app was on when it closed, if that was in this service. */
  resume() {
    const { visit } = useLastVisit.getState();
    if (!visit || current || !setlists.get(visit.setlistId)) return;
    if (Date.now() - visit.movedAtMs < STAGE_MEMORY_HOURS * HOUR_MS) {
      stageActions.enter(visit.setlistId);
    }
  },

  leave() {
    const { setlistId } = useStore.getState();
    // Without a connection there is no room to leave.
    if (setlistId) sendSocketEvent(stageEvents.leave, { setlistId }).catch(() => {});
    current?.close();
    current = undefined;
    useStore.setState(NOWHERE);
    useLastVisit.setState({ visit: null });
  },

  move: (position: StagePosition) => current?.client.move(position),
  rejoinBand: () => current?.client.move(null),
};

sessionActions.onAccountChange((_, before) => before && stageActions.leave());
