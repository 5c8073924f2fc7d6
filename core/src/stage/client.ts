import type { z } from 'zod';

import { samePlace, TOP_OF_LIST } from './position';
import type { ClientEvent } from '../contracts/socket';
import { stageEvents, type StagePosition, type StageState } from '../contracts/stage';
import { BLIP_MS, LEADER_OFFLINE_MS, PULSE_MS, RECONNECTING_MS, SILENCE_MS } from '../rules/stage';

/** What a device keeps of a Stage, so that it reopens in the same place with no connection. */
export type StageMemory = {
  state: StageState | null;
  /** Where this device has gone by itself: a leader's unconfirmed move, or a member's paging. */
  own: StagePosition | null;
  /** The highest seq that this device had heard or sent by then. A higher one overrules `own`. */
  ownSeq: number;
};

export type StageLink = 'live' | 'reconnecting' | 'offline';

export type StageView = {
  position: StagePosition;
  leaderId: string | null;
  link: StageLink;
  /** As far as this device can tell: `awaited` until the leader first opens the Stage. */
  leader: 'present' | 'awaited' | 'offline';
  /** Whether `position` is this device's own and not yet, or not at all, the band's. */
  apart: boolean;
  /** Whether a member has to turn their own pages. */
  alone: boolean;
};

type Options = {
  setlistId: string;
  userId: string;
  memory?: StageMemory;
  /** Rejects on a refusal, a lost connection or a timeout. */
  send: <Event extends ClientEvent>(
    event: Event,
    payload: z.input<Event['payload']>,
  ) => Promise<z.output<Event['reply']>>;
  now: () => number;
  onChange: () => void;
};

export type StageClient = ReturnType<typeof createStageClient>;

/** One device's side of a Stage. It keeps no timers: call `tick` every TICK_MS. */
export function createStageClient({ setlistId, userId, memory, send, now, onChange }: Options) {
  let { state, own, ownSeq }: StageMemory = memory ?? { state: null, own: null, ownSeq: 0 };
  let connected = false;
  let joined = false;
  let busy = false;
  // Each connection starts afresh, as a server restored from a backup counts from a lower seq.
  let lowestSeq = 0;
  let heardAtMs = now();
  let lostAtMs = now();
  let leaderHeardAtMs: number | null = null;

  const leads = () => state?.leaderId === userId;
  const leaderQuietMs = () => (leaderHeardAtMs === null ? Infinity : now() - leaderHeardAtMs);

  function overrules(next: StageState, position: StagePosition) {
    if (next.leaderId === userId) {
      // A leader who began with no connection has no seq to compare with.
      if (!state) ownSeq = next.seq;
      return next.seq > ownSeq || (next.seq === ownSeq && samePlace(next, position));
    }
    const wasCutOff = !joined || leaderQuietMs() >= SILENCE_MS;
    return next.seq > ownSeq || (wasCutOff && (next.leaderQuietMs ?? Infinity) < SILENCE_MS);
  }

  function absorb(next: StageState) {
    if (next.setlistId !== setlistId || next.seq < lowestSeq) return;
    if (own && overrules(next, own)) own = null;
    state = next;
    lowestSeq = next.seq;
    heardAtMs = now();
    leaderHeardAtMs = next.leaderQuietMs === null ? null : heardAtMs - next.leaderQuietMs;
  }

  function lose() {
    if (joined) lostAtMs = now();
    joined = false;
  }

  function nextRequest(): Promise<StageState> | null {
    if (!connected) return null;
    if (!joined || !state) return send(stageEvents.join, { setlistId });
    if (!leads()) {
      return now() - heardAtMs < SILENCE_MS ? null : send(stageEvents.join, { setlistId });
    }
    if (!own) return leaderQuietMs() < PULSE_MS ? null : send(stageEvents.pulse, { setlistId });
    ownSeq = state.seq + 1;
    return send(stageEvents.update, { ...own, setlistId, seq: ownSeq });
  }

  /** One request at a time, so that moves made meanwhile collapse into the latest. */
  async function talk() {
    if (busy) return;
    busy = true;
    try {
      for (let request = nextRequest(); request; request = nextRequest()) {
        const reply = await request;
        absorb(reply);
        joined = connected;
        onChange();
        if (state !== reply) break;
      }
    } catch {
      // Whatever went wrong, joining again at the next tick brings the whole state.
      lose();
      onChange();
    } finally {
      busy = false;
    }
  }

  function act() {
    void talk();
    onChange();
  }

  function leaderStatus(): StageView['leader'] {
    if (!joined || leads() || leaderQuietMs() < LEADER_OFFLINE_MS) return 'present';
    return leaderHeardAtMs === null ? 'awaited' : 'offline';
  }

  return {
    memory: (): StageMemory => ({ state, own, ownSeq }),

    view(): StageView {
      const { itemId, itemIndex, sectionIndex, chordIndex } = own ?? state ?? TOP_OF_LIST;
      const downMs = joined ? 0 : now() - lostAtMs;
      const down = downMs < RECONNECTING_MS ? 'reconnecting' : 'offline';
      const leader = leaderStatus();
      return {
        position: { itemId, itemIndex, sectionIndex, chordIndex },
        leaderId: state?.leaderId ?? null,
        link: joined ? 'live' : down,
        leader,
        apart: own !== null,
        alone: !leads() && (own !== null || leader !== 'present' || downMs >= BLIP_MS),
      };
    },

    setConnected(isConnected: boolean) {
      connected = isConnected;
      lowestSeq = 0;
      lose();
      act();
    },

    /** Stops claiming to be live until the server has answered again. */
    doubt() {
      lose();
      act();
    },

    hear(next: StageState) {
      absorb(next);
      onChange();
    },

    /** A leader moves the band. Anyone else moves only this device. Null returns to the band. */
    move(position: StagePosition | null) {
      if (!own) ownSeq = state?.seq ?? 0;
      own = position;
      act();
    },

    tick: act,
  };
}
