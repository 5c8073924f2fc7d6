import { castCalls, type CastChange, type Deck } from '@salterio/core/contracts/cast';

import { createClient } from './client';
import type { TestUser } from './server';

export const deckSaying = (...texts: string[]): Deck => ({
  kind: 'sermon',
  title: 'Avisos',
  slides: texts.map((text) => ({ text, caption: '' })),
});

/** Starts a session. `push` acts as its owner unless given someone else. */
export async function startCast(owner: TestUser) {
  const { code } = await owner.call(castCalls.start);
  const push = (body: CastChange, who: Pick<TestUser, 'call'> = owner) =>
    who.call(castCalls.change, { params: { code }, body });
  return { code, push };
}

/** A church screen without a browser. `next` waits, as the page does, for the next change. */
export async function joinAsScreen(url: string, code: string) {
  const { call } = createClient(url);
  const { token } = await call(castCalls.join, { body: { code } });
  let view = await call(castCalls.watch, { body: { token } });
  const watch = async (after?: number) =>
    (view = await call(castCalls.watch, { body: { token, after } }));
  return { token, now: () => watch(), next: () => watch(view.seq) };
}
