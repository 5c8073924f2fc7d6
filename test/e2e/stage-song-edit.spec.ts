import { ownSongEntity } from '@salterio/core/contracts/library';

import { expect, test } from '../support/browser';
import { ownSong } from '../support/library';
import { insertChurch } from '../support/people';
import { createSetlist, joinSetlist } from '../support/setlists';
import { pushRecords } from '../support/sync';

/** Puts `page` on a Stage whose song is on its device, and returns the author's way to correct it. */
async function rehearse({ page, server, signUp }, { authorLeads = true } = {}) {
  const churchId = authorLeads ? null : (await insertChurch(server.db)).id;
  const author = await server.signUp({ churchId });
  const leader = authorLeads ? author : await server.signUp({ churchId });
  const song = ownSong('Canto nuevo', { churchId, lyrics: 'Cantamos [C]juntos' });
  await pushRecords(author, ownSongEntity, [song]);
  const { setlistId } = await createSetlist(server, leader, { songId: song.id, key: 'G' });
  await joinSetlist(setlistId, leader, await signUp({ churchId }));
  const downloaded = page.waitForResponse('**/library/songs');
  await page.goto(`/app/live/${setlistId}`);
  await downloaded;
  await expect(page.getByText('En vivo')).toBeVisible();
  await expect(page.getByTestId('next-chord')).toHaveText('C');

  const corrected = ownSong(song.title, { id: song.id, churchId, lyrics: 'Cantamos [Em]juntos' });
  return () => pushRecords(author, ownSongEntity, [corrected]);
}

test('a chord corrected during rehearsal reaches the band', async ({ page, server, signUp }) => {
  const correct = await rehearse({ page, server, signUp });
  await correct();
  await expect(page.getByTestId('next-chord')).toHaveText('Em');
});

test("so does one in a church's song that someone else added", async ({ page, server, signUp }) => {
  const correct = await rehearse({ page, server, signUp }, { authorLeads: false });
  await correct();
  await expect(page.getByTestId('next-chord')).toHaveText('Em');
});

test('so does one whose news was lost with the connection', async ({ page, server, signUp }) => {
  await page.routeWebSocket(/socket\.io/, (phone) => {
    phone
      .connectToServer()
      .onMessage((text) => (text.includes('song:changed') ? phone.close() : phone.send(text)));
  });
  const correct = await rehearse({ page, server, signUp });
  await correct();
  await expect(page.getByTestId('next-chord')).toHaveText('Em');
});
