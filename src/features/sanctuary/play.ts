import type { AbilityRanks } from '@salterio/core/sanctuary/abilities';
import type { Direction } from '@salterio/core/sanctuary/grid';
import type { Level } from '@salterio/core/sanctuary/level';
import { type Action, type Game, newGame } from '@salterio/core/sanctuary/state';
import { playTurn } from '@salterio/core/sanctuary/turn';
import { createStore } from 'zustand';

import { gameSettings } from '@/features/games/settings';
import { useWatched } from '@/features/games/use-watched';

/** The shortest turn, and the time that a step takes on screen. */
export const STEP_MS = 180;
/** The length of a turn while the hero stands still. */
const IDLE_TURN_MS = 520;
/** Longer than a tap, so that a tap is one step. */
const HOLD_MS = 240;
const QUEUED_ACTIONS = 2;

export type Play = ReturnType<typeof createPlay>;

/** Runs a level against the clock. The clock starts, and starts again after a halt, on an action. */
export function createPlay(level: Level, ranks: AbilityRanks) {
  const store = createStore(() => newGame(level, ranks));
  let queue: Action[] = [];
  let isStepping = false;
  let held: { direction: Direction; repeats: boolean } | null = null;
  let turnTimer: ReturnType<typeof setTimeout> | undefined;
  let holdTimer: ReturnType<typeof setTimeout> | undefined;

  function take(action: Action): boolean {
    const game = playTurn(store.getState(), action);
    if (game === store.getState()) return false;
    clearTimeout(turnTimer);
    isStepping = true;
    turnTimer = setTimeout(finishStep, STEP_MS);
    // A scroll stops the world, so that its verse can be read.
    if (game.events.some(({ kind }) => kind === 'scroll')) halt();
    store.setState(game, true);
    return true;
  }

  function finishStep() {
    isStepping = false;
    for (let next = queue.shift(); next; next = queue.shift()) if (take(next)) return;
    if (held?.repeats && take(held.direction)) return;
    if (gameSettings.read().calmMode) return;
    turnTimer = setTimeout(() => take('wait'), IDLE_TURN_MS - STEP_MS);
  }

  function press(action: Action) {
    if (!isStepping) take(action);
    else if (queue.length < QUEUED_ACTIONS) queue.push(action);
  }

  /** With a direction, lets go only if that is the one held. */
  function release(direction?: Direction) {
    if (direction && direction !== held?.direction) return;
    clearTimeout(holdTimer);
    held = null;
  }

  function hold(direction: Direction) {
    release();
    held = { direction, repeats: false };
    holdTimer = setTimeout(() => {
      held = { direction, repeats: true };
      if (!isStepping) take(direction);
    }, HOLD_MS);
    press(direction);
  }

  function halt() {
    release();
    clearTimeout(turnTimer);
    queue = [];
    isStepping = false;
  }

  return { level, ranks, store, press, hold, release, halt };
}

export function useGame<Part>(play: Play, select: (game: Game) => Part): Part {
  return useWatched(play.store, select);
}
