import { ownSongEntity } from '@salterio/core/contracts/library';

import { expect, test } from '../support/browser';
import { ownSong } from '../support/library';
import { createSetlist, joinSetlist } from '../support/setlists';
import { pushRecords } from '../support/sync';

test('a chord corrected during rehearsal reaches the band', async ({ page, server, signUp }) => {
  const leader = await server.signUp();
  const song = ownSong('Canto nuevo', { lyrics: 'Cantamos [C]juntos' });
  await pushRecords(leader, ownSongEntity, [song]);
  const { setlistId } = await createSetlist(server, leader, { songId: song.id, key: 'G' });
  await joinSetlist(setlistId, leader, await signUp());
  await page.goto(`/app/live/${setlistId}`);
  await expect(page.getByText('En vivo')).toBeVisible();
  await expect(page.getByTestId('next-chord')).toHaveText('C');

  await pushRecords(leader, ownSongEntity, [
    ownSong(song.title, { id: song.id, lyrics: 'Cantamos [Em]juntos' }),
  ]);
  await expect(page.getByTestId('next-chord')).toHaveText('Em');
});
