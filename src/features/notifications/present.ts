import { badgeLevelSchema } from '@salterio/core/contracts/invites';
import { actionSchema } from '@salterio/core/contracts/moderation';
import type { Notification, NotificationKind } from '@salterio/core/contracts/notifications';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/icon';
import type { Hue } from '@/constants/colors';

export const KINDS = {
  reaction: { icon: 'heart', hue: 'rose', opens: '/post/[id]' },
  comment: { icon: 'chatbubble', hue: 'sky', opens: '/post/[id]' },
  follow: { icon: 'person-add', hue: 'violet', opens: '/profile/[id]' },
  'setlist-invitation': { icon: 'list', hue: 'river', opens: '/setlist/[id]' },
  'setlist-joined': { icon: 'list', hue: 'river', opens: '/setlist/[id]' },
  badge: { icon: 'ribbon', hue: 'olive', opens: '/invites' },
  'under-review': { icon: 'eye-off', hue: 'wheat', opens: '/post/[id]' },
  'report-outcome': { icon: 'shield-checkmark', hue: 'dusk', opens: '/decision/[id]' },
  moderation: { icon: 'shield', hue: 'clay', opens: '/decision/[id]' },
} as const satisfies Record<NotificationKind, { icon: IconName; hue: Hue; opens: string }>;

export function openSubject({ kind, refId }: Notification): void {
  const pathname = KINDS[kind].opens;
  router.push(pathname === '/invites' ? pathname : { pathname, params: { id: refId } });
}

export function sentenceOf({ kind, refId, detail, actor }: Notification, t: TFunction): string {
  switch (kind) {
    case 'badge':
      return t('notifications.badge', {
        badge: t(`invites.badges.${badgeLevelSchema.parse(refId)}`),
      });
    case 'report-outcome':
      return t(
        detail === 'dismiss' ? 'notifications.reportDismissed' : 'notifications.reportActioned',
      );
    case 'moderation':
      return t(`moderation.outcome.own.${actionSchema.parse(detail)}`);
    default:
      return t(`notifications.kinds.${kind}`, { name: actor?.displayName ?? '', detail });
  }
}
