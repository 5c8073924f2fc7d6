import type { Page } from '@playwright/test';

import type { Move } from '../../dev/sanctuary/moves';
import { expect, test } from '../support/browser';
import { button } from '../support/buttons';
import { syncScores } from '../support/games';
import { playMoves, turnOnCalmMode, WINNING_MOVES } from '../support/games-screen';
import { expectAccessible, expectLaidOut } from '../support/screen-faults';
import { signInByCode } from '../support/sign-in-screen';

const WAYS: Record<string, { label: string; x: number; y: number }> = {
  U: { label: 'Arriba', x: 0, y: -1 },
  R: { label: 'Derecha', x: 1, y: 0 },
  D: { label: 'Abajo', x: 0, y: 1 },
  L: { label: 'Izquierda', x: -1, y: 0 },
};

const padOf = (page: Page) => (move: Move) => button(page, WAYS[move].label).click();

/** The lift follows the move unawaited: on a slow machine the finger would rest, and walk on. */
const swipesOf = (page: Page) => async (move: Move) => {
  const devTools = await page.context().newCDPSession(page);
  const send = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', points: number) =>
    devTools.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      clickCount: 1,
      x: 195 + points * WAYS[move].x,
      y: 350 + points * WAYS[move].y,
    });
  await send('mousePressed', 0);
  await send('mouseMoved', 10);
  await Promise.all([send('mouseMoved', 60), send('mouseReleased', 60)]);
};

const resultOf = (page: Page) => page.getByRole('dialog', { name: 'Resultado' });

test(
  'a guest wins a level offline by swipe, pad and keys, and keeps it after signing in',
  { tag: '@games' },
  async ({ page, context, server }) => {
    await page.goto('/app/more');
    await page.getByRole('button', { name: 'Juegos' }).click();
    await page.getByText('Santuario').waitFor();
    await expectAccessible(page);
    await context.setOffline(true);
    await page.getByText('Santuario').click();
    await button(page, 'Nivel 1').click();
    await turnOnCalmMode(page);
    await expectLaidOut(page);

    const moves = WINNING_MOVES[1];
    await playMoves(page, moves.slice(0, 3), swipesOf(page));
    await playMoves(page, moves.slice(3, 5), padOf(page));
    await expect(page.getByRole('img', { name: 'Llaves: 1' })).toBeVisible();
    await playMoves(page, moves.slice(5));
    await expect(resultOf(page).getByRole('img', { name: '3 estrellas' })).toBeVisible();
    await expect(resultOf(page)).toContainText('Noé halló gracia');
    const score = await page.getByTestId('score').innerText();

    await button(page, 'Mapa').click();
    await expect(button(page, 'Nivel 2')).toBeVisible();
    await expectAccessible(page);
    await context.setOffline(false);
    await button(page, 'Clasificación').click();
    await button(page, 'Iniciar sesión').click();
    const { user } = await server.signUp();
    await signInByCode(page, server, user.authSubject);
    await button(page, `1.º lugar: Guitarrista, ${score} puntos`).click();
    await expect(page).toHaveURL(`/app/profile/${user.id}`);
  },
);

test(
  'Goliath waits in a pause, beats a hero who stands still, and falls to the sling',
  { tag: '@games' },
  async ({ page, signUp }) => {
    test.slow();
    await syncScores(await signUp(), 'sanctuary', Array(19).fill(900));
    await page.goto('/app/games/sanctuary');
    await button(page, 'Nivel 20').waitFor();
    await button(page, 'Dones').click();
    await button(page, 'Mejorar Maná por 20 puntos de fe').click();
    await expect(page.getByText('Tienes 151 puntos de fe')).toBeVisible();
    await button(page, 'Cerrar').click();
    await button(page, 'Nivel 20').click();

    await button(page, 'Esperar un turno').click();
    await button(page, 'Maná, queda 1 uso').click();
    await expect(button(page, 'Maná, no quedan usos')).toBeDisabled();
    await button(page, 'Pausa').click();
    await button(page, 'Continuar').waitFor();
    const pausedAt = await page.getByTestId('turns').innerText();
    await expectAccessible(page);
    await button(page, 'Continuar').click();
    await expect(page.getByTestId('turns')).toHaveText(pausedAt);
    await button(page, 'Esperar un turno').click();
    await expect(resultOf(page)).toContainText('casi lo logras', { timeout: 90_000 });

    await button(page, 'Jugar otra vez').click();
    await turnOnCalmMode(page);
    await playMoves(page, WINNING_MOVES[20]);
    await expect(resultOf(page)).toContainText('¡Cayó el gigante!');
    await button(page, 'Siguiente nivel').click();
    await expect(page.getByText('Nivel 21 · Daniel')).toBeVisible();
  },
);
