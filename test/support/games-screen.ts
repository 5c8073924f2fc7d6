import type { Page } from '@playwright/test';
import { renderNotes } from '@salterio/core/audio/synth';
import { countInSeconds } from '@salterio/core/singing/guide';
import { exerciseFor } from '@salterio/core/singing/level';
import { VOICE_CENTRES } from '@salterio/core/singing/voice';
import { SINGING_LEVELS } from '@salterio/server/features/games/content';
import { readFileSync } from 'node:fs';

import { button } from './buttons';
import type { Move } from '../../dev/sanctuary/moves';

const KEYS: Record<Move, string> = {
  U: 'ArrowUp',
  R: 'ArrowRight',
  D: 'ArrowDown',
  L: 'ArrowLeft',
  '!': 'Space',
  '.': '.',
};
const MICROPHONE_DELAY_SECONDS = 0.2;

/** The moves that win each Sanctuary level, by its number. */
export const WINNING_MOVES: Record<number, string> = JSON.parse(
  readFileSync(new URL('../fixtures/sanctuary-moves.json', import.meta.url), 'utf8'),
);

export const keyOf = (move: Move) => KEYS[move];

/** In calm mode the world waits for the hero, so recorded moves hold on a machine of any speed. */
export async function turnOnCalmMode(page: Page) {
  await button(page, 'Pausa').click();
  await page.getByRole('switch', { name: 'Modo tranquilo' }).click();
  await button(page, 'Continuar').click();
  await page.getByText('Modo tranquilo').waitFor({ state: 'detached' });
}

type Control = (move: Move) => Promise<void>;

/** Plays each move once the turn before it shows. The keyboard is the control unless one is given. */
export async function playMoves(page: Page, moves: string, control?: Control) {
  const turns = page.getByTestId('turns');
  let turn = Number((await turns.innerText()).replace(/\D/g, ''));
  for (const move of [...moves] as Move[]) {
    await (control ? control(move) : page.keyboard.press(keyOf(move)));
    await turns.filter({ hasText: new RegExp(` ${++turn}$`) }).waitFor();
  }
}

/** An alto's take of a singing level, as a microphone opened at the count-in hears it. */
export function sungTake(level: number, semitonesOff: Record<number, number> = {}) {
  const exercise = exerciseFor(SINGING_LEVELS[level - 1], VOICE_CENTRES.alto);
  const notes = exercise.notes.map((note, index) => ({
    ...note,
    midi: note.midi + (semitonesOff[index] ?? 0),
    startSeconds: countInSeconds(exercise) + MICROPHONE_DELAY_SECONDS + note.startSeconds,
  }));
  return renderNotes(notes, { timbre: 'organ', sampleRate: 44100 });
}
