import type { Deck } from '@salterio/core/contracts/cast';
import { router } from 'expo-router';
import { t } from 'i18next';

import { requireAccount } from '@/features/accounts/gate';
import { toast } from '@/lib/toast';

import { castActions } from './store';

const openRemote = () => router.push('/cast');

/** Pushes to the current session, which is started if there is none. */
export async function castDeck(deck: Deck) {
  const session = (await castActions.current()) ?? (await castActions.start());
  await castActions.push(session.code, { deck });
  return session;
}

/** Casts without leaving the page, unless the church screen has yet to be given the code. */
export async function castFromAnywhere(deck: Deck): Promise<void> {
  if (!(await requireAccount())) return;
  const { screenConnected } = await castDeck(deck);
  if (!screenConnected) return openRemote();
  toast.show(t('cast.onScreen', { title: deck.title }), {
    label: t('cast.remote'),
    onPress: openRemote,
  });
}
