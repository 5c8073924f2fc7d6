import type { Person } from '@salterio/core/contracts/person';
import { router } from 'expo-router';

import { Avatar } from '@/components/ui/cover';
import { mediaSource } from '@/lib/media-source';

export const openProfile = (id: string) =>
  router.push({ pathname: '/profile/[id]', params: { id } });

export function PersonAvatar({ person, size }: { person: Person; size: number }) {
  const { displayName, avatarUrl } = person;
  // The key keeps a recycled row from showing its last person's face while the next one loads.
  return <Avatar key={avatarUrl} name={displayName} picture={mediaSource(avatarUrl)} size={size} />;
}
