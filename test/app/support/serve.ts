// The real server for the native-preset tests, in a process of its own.
import { songCalls } from '@salterio/core/contracts/songs';

import { startTestServer } from '../../support/server';

const server = await startTestServer({ content: true });
const member = await server.signUp({ plan: 'pro', role: 'moderator' });
const { items } = await member.call(songCalls.search, { query: { q: 'Santa Biblia' } });

process.once('disconnect', () => void server.stop().then(() => process.exit()));
process.send({
  url: server.url,
  token: member.token,
  ids: { song: items[0].id, user: member.user.id },
});
