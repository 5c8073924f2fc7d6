import { expect, test } from '../support/browser';
import { button } from '../support/buttons';
import { createSetlist } from '../support/setlists';

test('a pedal pressed while the song loads does not skip it', async ({ page, server, signUp }) => {
  const { setlistId } = await createSetlist(server, await signUp());
  let letSongsThrough = () => {};
  const network = new Promise<void>((resolve) => (letSongsThrough = resolve));
  await page.route(/\/(library\/songs|songs\/[\w-]{36})$/, (route) =>
    network.then(() => route.continue()),
  );
  await page.goto(`/app/live/${setlistId}`);
  await expect(page.getByText('En vivo')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('PageDown');

  letSongsThrough();
  await expect(page.getByTestId('next-chord')).toHaveText('C');
  await expect(button(page, 'Canción anterior')).toBeDisabled();
});
