import type { Favorite } from '@salterio/core/contracts/library';
import type { Song } from '@salterio/core/contracts/songs';
import { downloadLimit } from '@salterio/core/rules/library';
import { isPaidPlan } from '@salterio/core/rules/plans';
import { router } from 'expo-router';
import { t } from 'i18next';

import { planActions } from '@/features/plans/store';
import { sessionActions } from '@/lib/session';
import { toast } from '@/lib/toast';

import { favorites, requireLibrary } from './collections';
import { openSongStore } from './song-store';

/** Only the catalog's songs count against the plan. */
export const countDownloads = (all: readonly Favorite[]) =>
  all.filter(({ downloadedAt, ownerId }) => downloadedAt && !ownerId).length;

const plan = () => sessionActions.account()?.plan;
const downloadsLeft = () => Math.max(0, downloadLimit(plan()) - countDownloads(favorites.all()));
const now = () => new Date().toISOString();

const seePro = () => ({
  label: t('library.seePro'),
  onPress: () => planActions.offerUpgrade('downloads'),
});

export const favoriteActions = {
  async add(song: Song) {
    if (!(await requireLibrary()) || favorites.get(song.id)) return;
    if (song.ownerId === null && downloadsLeft() === 0) {
      await favorites.save({ ...song, downloadedAt: null });
      const manage = {
        label: t('library.downloads.title'),
        onPress: () => router.push('/downloads'),
      };
      const text = t('library.favorites.pastLimit', { limit: downloadLimit(plan()) });
      return toast.show(text, isPaidPlan(plan()) ? manage : seePro());
    }
    await favorites.save({ ...song, downloadedAt: now() });
    // The chart is already here, so this works without a connection too.
    if (song.ownerId !== sessionActions.account()?.id)
      await (await openSongStore())?.downloads.put([song]);
    toast.show(t('library.favorites.added'));
  },

  async remove(favorite: Favorite) {
    const downloads = (await openSongStore())?.downloads;
    const song = await downloads?.read(favorite.id);
    await favorites.remove(favorite.id);
    async function undo() {
      await favorites.save(favorite);
      if (song) await downloads?.put([song]);
    }
    toast.show(t('library.favorites.removed'), {
      label: t('common.undo'),
      onPress: () => undo().catch(toast.error),
    });
  },

  /** Downloads as many of these as the plan has room for. */
  async download(wanted: readonly Favorite[]) {
    let left = downloadsLeft();
    const granted = wanted.filter(({ ownerId }) => ownerId || left-- > 0);
    await favorites.save(granted.map((favorite) => ({ ...favorite, downloadedAt: now() })));
    if (granted.length === wanted.length) return;
    const text = t('library.downloads.full', { limit: downloadLimit(plan()) });
    toast.show(text, isPaidPlan(plan()) ? undefined : seePro());
  },

  removeDownload: (favorite: Favorite) => favorites.save({ ...favorite, downloadedAt: null }),
};
