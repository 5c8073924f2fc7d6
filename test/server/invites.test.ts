import { accountCalls } from '@salterio/core/contracts/accounts';
import { inviteCalls } from '@salterio/core/contracts/invites';
import { INVITE_CLAIM_DAYS } from '@salterio/core/rules/invites';
import { DAY_MS } from '@salterio/core/time';
import { users } from '@salterio/server/features/accounts/tables';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';

import { notificationsOf, signUpMany } from '../support/community';
import { startTestServer, type TestUser } from '../support/server';

const server = await startTestServer();
afterAll(() => server.stop());

const accept = (invitee: TestUser, code: string) =>
  invitee.call(inviteCalls.accept, { body: { code } });

async function progressOf(inviter: TestUser) {
  const { accepted, badges } = await inviter.call(inviteCalls.progress);
  return [accepted, ...badges.map(({ level }) => level)];
}

test('simultaneous invites count exactly, and each badge comes once at 1, 5 and 20', async () => {
  const inviter = await server.signUp();
  async function bring(count: number) {
    const invitees = await signUpMany(server, count);
    await Promise.all(
      [...invitees, ...invitees].map((each) => accept(each, inviter.user.inviteCode)),
    );
    return progressOf(inviter);
  }

  expect(await progressOf(inviter)).toEqual([0]);
  expect(await bring(1)).toEqual([1, 'seed']);
  expect(await bring(4)).toEqual([5, 'seed', 'sprout']);
  expect(await bring(14)).toEqual([19, 'seed', 'sprout']);
  expect(await bring(1)).toEqual([20, 'seed', 'sprout', 'harvest']);
  expect((await notificationsOf(inviter)).map(({ refId }) => refId)).toEqual([
    'harvest',
    'sprout',
    'seed',
  ]);
});

test('of several codes sent at once, one earns the credit', async () => {
  const [invitee, ...inviters] = await signUpMany(server, 5);
  await Promise.allSettled(inviters.map(({ user }) => accept(invitee, user.inviteCode)));
  expect((await Promise.all(inviters.map(progressOf))).sort()).toEqual([
    [0],
    [0],
    [0],
    [1, 'seed'],
  ]);
});

test("one's own code, an unknown code and an old account earn nothing", async () => {
  const inviter = await server.signUp({ authSubject: 'coro@example.test' });
  const alias = await server.signUp({ authSubject: 'coro+2@example.test' });
  const veteran = await server.signUp({
    createdAt: new Date(Date.now() - (INVITE_CLAIM_DAYS + 1) * DAY_MS),
  });
  const code = inviter.user.inviteCode;

  await expect(accept(inviter, code)).rejects.toMatchObject({ code: 'own-invite-code' });
  await expect(accept(alias, code)).rejects.toMatchObject({ code: 'own-invite-code' });
  await expect(accept(alias, 'NADIE')).rejects.toMatchObject({ code: 'wrong-invite-code' });
  await expect(accept(veteran, code)).rejects.toMatchObject({ code: 'invite-too-late' });
  expect(await progressOf(inviter)).toEqual([0]);
});

test('an address earns no second credit by deleting its account and coming back', async () => {
  const inviter = await server.signUp();
  const code = ` ${inviter.user.inviteCode.toLowerCase()} `;
  const first = await server.signUp({ authSubject: 'vuelve@example.test' });
  await accept(first, code);
  await first.call(accountCalls.remove);
  await expect
    .poll(() => server.db.$count(users, eq(users.id, first.user.id)), { timeout: 20_000 })
    .toBe(0);

  const again = await server.signUp({ authSubject: 'vuelve@example.test' });
  await expect(accept(again, code)).rejects.toMatchObject({ code: 'already-invited' });
  expect(await progressOf(inviter)).toEqual([1, 'seed']);
  expect((await inviter.call(inviteCalls.list)).items).toMatchObject([{ invitee: null }]);
});

test('nobody earns a badge for inviting the person who invited them', async () => {
  const [inviter, invitee] = await signUpMany(server, 2);
  await accept(invitee, inviter.user.inviteCode);
  await expect(accept(inviter, invitee.user.inviteCode)).rejects.toMatchObject({
    code: 'invite-too-late',
  });
  expect(await progressOf(invitee)).toEqual([0]);
});
