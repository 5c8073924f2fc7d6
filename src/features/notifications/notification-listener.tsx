import type { Notification } from '@salterio/core/contracts/notifications';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { refresh } from '@/features/wall/cache';
import { refreshPost } from '@/features/wall/comment-store';
import { services } from '@/lib/services';
import { useHasSession } from '@/lib/session';
import { toast } from '@/lib/toast';

import { openSubject, sentenceOf } from './present';

/** Nothing pops up over chords, slides, a sermon or a game, nor over the list that shows it anyway. */
const UNDISTURBED = /^\/(live|song|cast|sermons\/.+\/preach|games\/\w+|notifications)(\/|$)/;

function refreshSubject({ kind, refId }: Notification) {
  void refresh('notifications');
  if (kind === 'reaction' || kind === 'comment' || kind === 'under-review') refreshPost(refId);
  if (kind === 'follow' || kind === 'badge') void refresh('people', 'invites');
  if (kind === 'moderation' || kind === 'report-outcome')
    void refresh('posts', 'stories', 'moderation');
}

/** Connects the Notifier to the screens while someone is signed in. */
export function NotificationListener() {
  const { t } = useTranslation();
  const signedIn = useHasSession();
  const pathname = usePathname();

  const receive = useEffectEvent((notification: Notification) => {
    refreshSubject(notification);
    if (UNDISTURBED.test(pathname)) return;
    const open = { label: t('notifications.open'), onPress: () => openSubject(notification) };
    toast.show(sentenceOf(notification, t), open);
  });

  useEffect(() => {
    if (!signedIn) return;
    const { notifier } = services();
    const stops = [
      notifier.onMessage((notification) => receive(notification)),
      notifier.register(() => void refresh('notifications')),
    ];
    return () => stops.forEach((stop) => stop());
  }, [signedIn]);

  return null;
}
