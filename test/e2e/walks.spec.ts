import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser';
import { LONG } from '../support/busy-account';
import { button, press } from '../support/buttons';
import { LOOKS, prepareSizes } from '../support/looks';
import type { TestServer } from '../support/server';
import { newEmail } from '../support/sign-in';
import { dictionaryOf } from '../support/wording';

/** A text of the dictionary, whatever fills its blanks. */
const like = (text: string) => new RegExp(text.replace(/\{\{\w+\}\}/g, '.+'));

// Each job is done from a new account, and every sheet on its way is checked at every size.
for (const look of LOOKS) {
  const t = dictionaryOf(look.locale);

  async function walkerOn(page: Page) {
    const expectWhole = await prepareSizes(page);
    async function open(name: string | RegExp, title?: string) {
      await press(page, name);
      await page.getByRole('dialog', { name: title }).waitFor();
      await expectWhole();
    }
    async function glance(name: string | RegExp) {
      await open(name);
      await page.keyboard.press('Escape');
    }
    async function see(text: string | RegExp) {
      await page.getByText(text).filter({ visible: true }).first().waitFor();
      await expectWhole();
    }
    async function signUp(server: TestServer, name: string, instrument: string) {
      const email = newEmail();
      await page.getByLabel(t.accounts.email.label).fill(email);
      await press(page, t.accounts.email.send);
      await see(t.accounts.code.title);
      await page.getByRole('textbox').fill(await server.mailer.lastCode(email));
      await press(page, t.accounts.setup.submit);
      await see(t.accounts.profile.nameMissing);
      await page.getByRole('textbox', { name: t.accounts.profile.name }).fill(name);
      await page.getByRole('checkbox', { name: t.accounts.instruments[instrument] }).click();
      await press(page, t.accounts.setup.submit);
    }
    return { open, glance, see, signUp };
  }

  test.describe(`in ${look.locale}, ${look.colorScheme}`, () => {
    test.use(look);

    test('a musician finds a song, makes it theirs and plays along', async ({ page, server }) => {
      const { open, glance, see, signUp } = await walkerOn(page);
      await page.goto('/app/');
      await glance(t.library.add.title);
      await page.getByRole('searchbox').fill('defensa y buen escudo');
      await see(t.songs.none);
      await press(page, t.songs.searchLyrics);
      await see('Castillo fuerte');
      await press(page, /^Castillo fuerte/);

      await press(page, t.library.favorites.add);
      await signUp(server, LONG.name, 'guitar');
      await expect(button(page, t.library.favorites.remove)).toBeVisible();

      await glance(t.setlists.addTo);
      await open(like(t.songView.keyIs));
      await page.getByRole('radio', { name: 'Eb', exact: true }).click();
      await open(t.songView.noCapo, t.songView.capo);
      await press(page, t.songView.use);
      await see(like(t.songView.capoSummary));
      await glance(t.songView.showChord.replace('{{name}}', 'G'));
      await glance(like(t.metronome.title));
      await glance(t.songView.credits);
      await open(t.songView.display);
      await page.getByRole('radio', { name: t.chart.notations.solfege }).click();
      await page.keyboard.press('Escape');
      await page.getByRole('switch', { name: t.follow.name }).click();
      await see(t.follow.timedDeaf.hint);

      await open(t.common.options);
      await press(page, like(t.library.own.makeVersion));
      await see(t.library.editor.titles.version);
      await glance(/BPM/);
      await press(page, t.common.save);
      await open(t.common.options);
      await open(t.common.delete, t.library.own.deleteTitle.slice(0, 6));
    });

    test('a musician on Pro narrows a search, and imports while offline', async ({
      page,
      signUp,
    }) => {
      const { glance, see } = await walkerOn(page);
      await signUp({ plan: 'pro' });
      await page.goto('/app/');
      await glance(t.songs.advanced.chip_zero);
      await page.getByRole('tab', { name: t.common.tabs.more }).click();
      await press(page, t.more.ownSongs);
      await see(t.library.own.none);

      await page.context().setOffline(true);
      await press(page, t.library.add.files);
      const chooser = page.waitForEvent('filechooser');
      await press(page, t.library.import.pick);
      await (
        await chooser
      ).setFiles([
        {
          name: 'canto.cho',
          mimeType: 'text/plain',
          buffer: Buffer.from(`{title: ${LONG.song}}\n${LONG.text}`),
        },
        {
          name: `${LONG.setlist}.pdf`,
          mimeType: 'application/pdf',
          buffer: Buffer.from('%PDF-1.7'),
        },
      ]);
      await see(t.library.import.reviewHint);
      await press(page, like(t.library.import.save_one));
      await see(like(t.library.import.saved_one));

      await press(page, like(LONG.song));
      await see('Entramos');
      await expect(
        page.getByRole('switch', { name: t.follow.name }),
        'It has no chords',
      ).toBeHidden();
      await expect(button(page, t.songView.noCapo)).toBeHidden();
      await press(page, t.common.back);
      await press(page, t.common.back);
      await press(page, like(t.sync.title));
      await see(LONG.song);
    });

    test('a leader plans a service, and a newcomer joins and follows', async ({
      page,
      server,
      openDevice,
    }) => {
      const { open, glance, see, signUp } = await walkerOn(page);
      await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
      await page.goto('/app/stage');
      await see(t.setlists.signIn);
      await press(page, like(t.setlists.create));
      await signUp(server, LONG.name, 'guitar');

      await page.getByPlaceholder(t.setlists.nameExample).fill(LONG.setlist);
      await open(/^Domingo/);
      await press(page, t.setlists.nextMonth);
      await page.getByRole('radio', { name: /, 14 de/ }).click();
      await press(page, t.setlists.createAction);
      await see(t.setlists.firstSong);
      await press(page, t.setlists.addSongs);
      await press(page, /^A Deus demos/);
      await open(/^A Jesucristo ven/);
      await press(page, t.common.done);

      await open(/^1 A Deus demos/, 'A Deus demos');
      await page.getByRole('textbox').fill(LONG.text);
      await page.getByRole('radio', { name: 'Bb', exact: true }).click();
      await press(page, t.setlists.item.open);
      await expect(page.getByTestId('key-label')).toHaveText('Bb');
      await press(page, t.common.back);
      await glance(t.common.options);
      await press(page, t.common.share);
      await open(t.setlists.invitation.copyLink);
      await page.keyboard.press('Escape');

      const phone = await openDevice(undefined, look);
      const member = await walkerOn(phone);
      await phone.goto(await page.evaluate(() => navigator.clipboard.readText()));
      await member.see(t.setlists.join.signIn);
      await press(phone, t.accounts.signIn);
      await member.signUp(server, LONG.friend, 'piano');
      await member.see(t.stage.leaderAwaited);

      await press(page, t.setlists.openStage);
      await press(page, t.stage.steps.song.next);
      await expect(phone.getByTestId('current-chord')).toHaveText('A');
      await glance(t.stage.keyIs.replace('{{key}}', 'A'));
      await page.getByRole('switch', { name: t.stage.wholeChart }).click();
      await glance(like(t.stage.mine));
      await open(t.common.options);
      await open(t.stage.band, t.setlists.band.title);

      await member.open(t.stage.order);
      await press(phone, /^1 A Deus demos/);
      await member.see(t.stage.apart);
      await press(phone, t.stage.rejoin);
      await phone.context().setOffline(true);
      await member.see(t.stage.link.offline);
      await expect(phone.getByTestId('current-chord')).toHaveText('A');
    });
  });
}
