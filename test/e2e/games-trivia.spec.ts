import type { Page } from '@playwright/test';
import { triviaEvents } from '@salterio/core/contracts/trivia';
import { COUNTDOWN_MS, QUESTIONS_PER_GAME, REVEAL_MS } from '@salterio/core/rules/trivia';
import { HIGHEST_TRIVIA_SCORE } from '@salterio/core/trivia/score';

import { test as base, expect } from '../support/browser';
import { button } from '../support/buttons';
import { fakeCamera, showToCamera } from '../support/camera';
import { expectAccessible, expectLaidOut } from '../support/screen-faults';
import { startTestServer, type TestUser } from '../support/server';
import { rightChoice } from '../support/trivia';

// The server's time stands still unless the test moves it, so no slow machine runs out of it.
let nowMs = Date.now();
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async server({}, use) {
    const server = await startTestServer({ services: { clock: { now: () => new Date(nowMs) } } });
    await use(server);
    await server.stop();
  },
});
test.use(fakeCamera);

async function answer(page: Page, number: number, isRight: boolean) {
  await page.getByText(`Pregunta ${number} de`).waitFor();
  const prompt = (await page.getByTestId('prompt').innerText()).replace(/^«(.*)»$/, '$1');
  const cards = page.getByTestId('option');
  const options = await cards.evaluateAll((all) => all.map((card) => card.ariaLabel ?? ''));
  await cards.nth((rightChoice({ prompt, options }) + Number(!isRight)) % options.length).click();
}

test(
  'three players finish a room through a reload, a restart and the host leaving',
  { tag: '@games' },
  async ({ page: host, signUp, server, openDevice }) => {
    test.slow();
    let playing: TestUser[] = [
      await signUp({ displayName: 'Piano' }),
      await server.signUp({ displayName: 'Bajo' }),
      await server.signUp({ displayName: 'Batería' }),
    ];
    await host.goto('/app/games/trivia');
    await host.getByText('Crear una sala').click();
    const code = await host.getByTestId('room-code').innerText();

    const typist = await openDevice(playing[1]);
    await typist.goto('/app/games/trivia');
    await typist.getByLabel('Código de la sala').fill('OOOOO');
    await button(typist, 'Entrar a la sala').click();
    await expect(typist.getByText('No hay ninguna sala con ese código')).toBeVisible();
    await button(typist, 'Cerrar').click();
    await typist.getByLabel('Código de la sala').fill(code.toLowerCase());
    await button(typist, 'Entrar a la sala').click();
    await expect(host.getByText('2 jugadores')).toBeVisible();

    const scanner = await openDevice(playing[2], { permissions: ['camera'] });
    await showToCamera(await host.getByRole('img', { name: 'Código QR de la sala' }).screenshot());
    await scanner.goto('/app/games/trivia');
    await scanner.getByText('Escanear QR').click();
    await expect(scanner.getByText('Esperando a que Piano empiece')).toBeVisible();
    await expectAccessible(host);

    /** Moves the clock, with the heartbeats that the players would have sent meanwhile. */
    async function pass(ms: number) {
      nowMs += ms;
      for (const player of playing) {
        const { send, socket } = await player.connect();
        await send(triviaEvents.join, { code });
        socket.close();
      }
    }

    await button(host, 'Empezar').click();
    await expect(scanner.getByText('¡Prepárate!')).toBeVisible();
    await pass(COUNTDOWN_MS);
    for (let number = 1; number <= QUESTIONS_PER_GAME; number++) {
      await answer(typist, number, true);
      await expect(scanner.getByText('Respondieron 1 de')).toBeVisible();
      await expect(typist.getByText('Reina-Valera')).toBeHidden();
      if (number === 3) {
        await typist.reload();
        await expect(typist.getByRole('radio', { checked: true })).toBeVisible();
      }
      // An answer tapped while the server is down is sent once it is back.
      if (number === 5) await server.restart(() => answer(scanner, number, true));
      else await answer(scanner, number, false);

      if (number < QUESTIONS_PER_GAME) {
        await answer(host, number, number <= 2);
      } else {
        await button(host, 'Volver').click();
        await button(host, 'Salir').click();
        playing = playing.slice(1);
      }
      await expect(typist.getByText('¡Correcto!')).toBeVisible();
      await expect(scanner.getByText('Reina-Valera')).toBeVisible();
      if (number === 1) await expectAccessible(typist);
      await pass(REVEAL_MS);
    }

    await expect(scanner.getByText('¡Ganó Bajo!')).toBeVisible();
    await expect(
      scanner.getByLabel(`1.º lugar: Bajo, ${HIGHEST_TRIVIA_SCORE} puntos`),
    ).toBeVisible();
    await expect(scanner.getByLabel('2.º lugar: Piano, 2050 puntos')).toBeVisible();
    await expect(scanner.getByLabel('3.º lugar: Batería, 1000 puntos')).toBeVisible();
    await button(typist, 'Revancha').click();
    await expect(scanner.getByText('¡Prepárate!')).toBeVisible();

    await typist.goto('/app/games/boards?game=trivia');
    await expect(
      typist.getByLabel(`1.º lugar: Bajo, ${HIGHEST_TRIVIA_SCORE} puntos`),
    ).toBeVisible();
  },
);

test('a guest plays ten questions offline', { tag: '@games' }, async ({ page, context }) => {
  await page.goto('/app/games/trivia');
  await page.getByRole('radio', { name: 'Difícil' }).click();
  await expectLaidOut(page);
  await context.setOffline(true);
  await button(page, 'Jugar a solas').click();
  for (let number = 1; number <= QUESTIONS_PER_GAME; number++) {
    await answer(page, number, number > 2);
    await button(page, 'Siguiente').click();
  }
  await expect(page.getByText('8 de 10 correctas')).toBeVisible();
  const score = await page.getByTestId('score').innerText();
  await button(page, 'Volver').click();
  await expect(page.getByText(`Tu récord: ${score}`)).toBeVisible();
});
