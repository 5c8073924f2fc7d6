import type { Locator, Page } from '@playwright/test';
import { castCalls } from '@salterio/core/contracts/cast';
import { triviaEvents } from '@salterio/core/contracts/trivia';
import { QUESTIONS_PER_GAME } from '@salterio/core/rules/trivia';
import { DAY_MS } from '@salterio/core/time';
import { QUESTION_BANK } from '@salterio/server/features/games/content';
import { triviaRooms } from '@salterio/server/features/trivia/tables';
import { sql } from 'drizzle-orm';

import { expect, test } from '../support/browser';
import { addTextSizeSetting, LARGE_TEXT } from '../support/large-text';
import { insertChurch } from '../support/people';
import { expectAccessible, expectLaidOut } from '../support/screen-faults';

const PHONES = [
  { width: 320, height: 568, textSize: 1 },
  { width: 360, height: 740, textSize: 1 },
  { width: 390, height: 844, textSize: LARGE_TEXT },
];

test.use({ isMobile: true });

/** Call it before opening a screen. It returns a way to run a check on each phone. */
async function phonesFor(page: Page) {
  const setTextSize = await addTextSizeSetting(page);
  return async (check: () => Promise<void>) => {
    for (const { textSize, ...viewport } of PHONES) {
      await page.setViewportSize(viewport);
      await setTextSize(textSize);
      await test.step(`${viewport.width} wide at ${textSize}×`, check);
    }
  };
}

const linesOf = (text: Locator) =>
  text.evaluate((element) => {
    const range = new Range();
    range.selectNodeContents(element);
    return range.getClientRects().length;
  });

const longestOf = (texts: string[]) => [...new Set(texts)].sort((a, b) => b.length - a.length);

test('the cast address wraps between its words', async ({ page, server, signUp }) => {
  const onEachPhone = await phonesFor(page);
  const { call } = await signUp();
  await call(castCalls.start);
  server.context.config.PUBLIC_URL = 'https://salterio.iglesiamontedelosolivos.example';
  await page.goto('/app/cast');
  const address = page.getByRole('group', { name: /^salterio/ });
  await expect(address).toHaveText('salterio.iglesiamontedelosolivos.example/cast');

  await onEachPhone(async () => {
    await expect.poll(() => linesOf(address.getByText('iglesiamontedelosolivos'))).toBe(1);
    await expectLaidOut(page);
  });
});

test('a code of the widest letters stays on one line', async ({ page, signUp }) => {
  const onEachPhone = await phonesFor(page);
  await signUp({ inviteCode: 'WWWWWWWW' });
  await page.goto('/app/invites');
  await page.getByText('Aceptadas').waitFor();
  await onEachPhone(() => expect.poll(() => linesOf(page.getByText('WWWWWWWW'))).toBe(1));
});

test("a church's long city wraps", async ({ page, server, signUp }) => {
  const onEachPhone = await phonesFor(page);
  const city = 'San Fernando del Valle de Catamarca, Provincia de Catamarca';
  const church = await insertChurch(server.db, { city });
  await signUp();
  await page.goto(`/app/church/${church.id}`);
  await page.getByText(city).waitFor();
  await onEachPhone(() => expectLaidOut(page));
});

test('the longest book name fits its card, and leaves room for the version', async ({ page }) => {
  const onEachPhone = await phonesFor(page);
  await page.goto('/app/bible');
  await page.getByRole('radio', { name: 'Nuevo Testamento' }).click();
  await page.getByText('1 Tesalonicenses').waitFor();
  await onEachPhone(() => expectLaidOut(page));

  await page.getByRole('searchbox').fill('1 Ts 5:16-24');
  const version = page.getByRole('group', { name: /^1 Tesalonicenses/ }).getByText('RV1909');
  await onEachPhone(() => expect(version).toBeInViewport({ ratio: 1 }));
});

test('the outline editor and the last moderation tab break no word', async ({ page, signUp }) => {
  const onEachPhone = await phonesFor(page);
  await signUp({ role: 'moderator' });
  await page.goto('/app/sermons');
  await page.getByText('Escribir el primero').click();
  await page.getByText('Predicar', { exact: true }).waitFor();
  await onEachPhone(() => expectLaidOut(page));

  await page.goto('/app/moderation');
  await page.getByRole('radio').last().click();
  await onEachPhone(() => expectLaidOut(page));
});

test('the longest trivia question shows all its answers without scrolling', async ({
  page,
  server,
  signUp,
}) => {
  const onEachPhone = await phonesFor(page);
  const { send } = await (await signUp()).connect();
  const { code } = await send(triviaEvents.create, { difficulty: 'mixed' });
  const [prompt] = longestOf(QUESTION_BANK.map((question) => question.prompt));
  const answers = QUESTION_BANK.flatMap(({ answer, wrong }) => [answer, ...wrong]);

  for (const texts of [answers, answers.join(' ').split(' ')]) {
    const options = longestOf(texts).slice(0, 4);
    const question = { ...QUESTION_BANK[0], id: 'longest', prompt, options, answer: 0 };
    await server.db.update(triviaRooms).set({
      phase: 'question',
      questions: Array(QUESTIONS_PER_GAME).fill(question),
      questionIndex: QUESTIONS_PER_GAME - 1,
      endsAt: Date.now() + DAY_MS,
      seq: sql`seq + 1`,
    });
    await page.goto(`/app/games/trivia/room/${code}`);
    await onEachPhone(async () => {
      await expect(page.getByText(options[3], { exact: true })).toBeInViewport({ ratio: 1 });
      if (texts !== answers) await expect.poll(() => linesOf(page.getByText(options[0]))).toBe(1);
    });
  }
  await expectAccessible(page);
});
