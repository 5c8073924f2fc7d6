import { accountCalls, accountChangedEvent } from '@salterio/core/contracts/accounts';
import { churchCalls } from '@salterio/core/contracts/churches';
import { createRequire } from 'node:module';
import { afterAll, describe, expect, test, vi } from 'vitest';

import { insertChurch } from '../support/people';
import { startTestServer } from '../support/server';

// The root's commander is an older one that a build tool brings.
const { Command } = createRequire(new URL('../../server/', import.meta.url))('commander');

const server = await startTestServer();
afterAll(() => server.stop());

const join = (user, code) => user.call(churchCalls.join, { body: { code } });
const read = (user) => user.call(accountCalls.read);

/** Runs the operator's tool, and returns what it prints. */
async function admin(...words) {
  const program = new Command().exitOverride().configureOutput({ writeErr: () => {} });
  for (const feature of server.context.features) feature.admin?.(program, async () => server.db);
  const print = vi.spyOn(console, 'log').mockImplementation(() => {});
  try {
    await program.parseAsync(words, { from: 'user' });
    return print.mock.calls.join('\n');
  } finally {
    print.mockRestore();
  }
}
const codeIn = (printed) => printed.match(/join code (\w{8})/)[1];

describe('membership', () => {
  test('a code, typed loosely, gives the church and its plan until the user leaves', async () => {
    const { id, joinCode } = await insertChurch(server.db, { name: 'Betel', plan: 'churchPlus' });
    const user = await server.signUp();
    const typed = ` ${joinCode.slice(0, 4)}-${joinCode.slice(4)} `.toLowerCase();
    expect(await join(user, typed)).toMatchObject({ churchId: id, plan: 'church' });
    expect((await read(user)).church).toEqual({ name: 'Betel', city: 'Cali', plan: 'churchPlus' });

    expect(await user.call(churchCalls.leave)).toMatchObject({ churchId: null, plan: 'free' });
  });

  test('Pro outlasts joining, changing and leaving churches', async () => {
    const user = await server.signUp({ plan: 'pro' });
    await join(user, (await insertChurch(server.db)).joinCode);
    const second = await insertChurch(server.db);
    expect(await join(user, second.joinCode)).toMatchObject({ churchId: second.id });
    expect(await user.call(churchCalls.leave)).toMatchObject({ plan: 'pro' });
  });

  test('after ten wrong guesses even the right code waits, but only for that user', async () => {
    const { joinCode } = await insertChurch(server.db);
    const guesser = await server.signUp();
    const guess = () => join(guesser, '00000000').catch(({ code }) => code);
    const refusals = await Promise.all(Array.from({ length: 25 }, guess));
    expect(refusals.filter((code) => code === 'wrong-church-code')).toHaveLength(10);
    await expect(join(guesser, joinCode)).rejects.toMatchObject({ status: 429 });
    expect(await join(await server.signUp(), joinCode)).toMatchObject({ plan: 'church' });
  });
});

describe("the operator's tool", () => {
  test('creates a church, replaces its code and removes a member', async () => {
    const oldCode = codeIn(
      await admin('churches', 'create', 'Sión', 'Lima', '--plan', 'churchPlus'),
    );
    const member = await server.signUp();
    const { church } = await join(member, oldCode);
    expect(church).toEqual({ name: 'Sión', city: 'Lima', plan: 'churchPlus' });

    const newCode = codeIn(await admin('churches', 'new-code', oldCode));
    expect(await admin('churches', 'list')).toContain(newCode);
    expect(await admin('churches', 'members', newCode)).toContain(member.user.authSubject);

    await admin('churches', 'remove-member', member.user.authSubject);
    expect(await read(member)).toMatchObject({ churchId: null, plan: 'free' });
    await expect(join(member, oldCode)).rejects.toMatchObject({ code: 'wrong-church-code' });
  });

  test('edits a church, and deleting it returns members to their own plans', async () => {
    const { id, joinCode } = await insertChurch(server.db);
    const [free, pro] = [await server.signUp(), await server.signUp({ plan: 'pro' })];
    await Promise.all([join(free, joinCode), join(pro, joinCode)]);

    await admin('churches', 'edit', id, '--city', 'Recife', '--plan', 'churchPlus');
    expect((await read(free)).church).toMatchObject({ city: 'Recife', plan: 'churchPlus' });

    await admin('churches', 'delete', id);
    expect(await read(free)).toMatchObject({ churchId: null, plan: 'free' });
    expect(await read(pro)).toMatchObject({ churchId: null, plan: 'pro' });
  });

  test("a member who loses Pro keeps the church's plan, and one who gains it keeps Pro", async () => {
    const member = await server.signUp({ plan: 'pro' });
    await join(member, (await insertChurch(server.db)).joinCode);
    await admin('plans', 'set', member.user.authSubject, 'free');
    expect(await read(member)).toMatchObject({ plan: 'church' });

    await admin('plans', 'set', member.user.authSubject, 'pro');
    expect(await member.call(churchCalls.leave)).toMatchObject({ plan: 'pro' });
  });

  test("a new role reaches the user's open app", async () => {
    const { user, connect } = await server.signUp();
    const heard = (await connect()).next(accountChangedEvent);
    await admin('users', 'role', user.authSubject.toUpperCase(), 'moderator');
    expect(await heard).toMatchObject({ role: 'moderator' });
    expect(await admin('users', 'show', user.authSubject)).toContain('role moderator');
  });

  test('signs a user out everywhere', async () => {
    const user = await server.signUp();
    const { socket } = await user.connect();
    await admin('users', 'sign-out', user.user.authSubject);
    await expect(read(user)).rejects.toMatchObject({ status: 401 });
    await expect.poll(() => socket.connected, { timeout: 30_000 }).toBe(false);
  });

  test.each([
    ['plans set nadie@example.test pro', /No account has the address/],
    ['plans set nadie@example.test church', /Allowed choices are free, pro/],
    ['users role nadie@example.test admin', /Allowed choices are user, moderator/],
    ['churches new-code missing', /No church has the join code or id/],
    ['churches create  Lima', /Give 1 to 120 characters/],
    ['churches edit missing', /Give --name, --city or --plan/],
  ])('"%s" says what is wrong', async (line, message) => {
    await expect(admin(...line.split(' '))).rejects.toThrow(message);
  });
});
