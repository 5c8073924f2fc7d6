import { afterAll, expect, test } from 'vitest';

import { arrangeCase, loadAccessTable, routeNames } from '../support/access';
import { startTestServer } from '../support/server';
import { storedRows } from '../support/stored-rows';

const { cases } = await loadAccessTable();
const server = await startTestServer();
afterAll(() => server.stop());

test('test/server/access has one case for every route', () => {
  expect(cases.map(([route]) => route).sort()).toEqual(routeNames(server).sort());
});

test.each(cases)('%s', async (route, expected) => {
  const { owner, other, secret, sendAs } = await arrangeCase(server, route, expected);
  const ownersRows = await storedRows(server, [owner.user.id]);

  for (const [who, client, status] of [
    ['signed out', server.anonymous, expected.signedOut ?? 401],
    ['another user', other, expected.other],
  ] as const) {
    const answer = await sendAs(client);
    expect(answer.status, `${who}: ${answer.data.slice(0, 300)}`).toBe(status);
    expect(answer.data, who).not.toContain(owner.user.authSubject);
    if (secret) expect(answer.data, who).not.toContain(secret);
  }
  if (!expected.altersOwner) {
    expect(await storedRows(server, [owner.user.id])).toEqual(expect.arrayContaining(ownersRows));
  }

  const answer = await sendAs(owner);
  expect(answer.status, `the owner: ${answer.data.slice(0, 300)}`).toBe(expected.owner ?? 200);
});
