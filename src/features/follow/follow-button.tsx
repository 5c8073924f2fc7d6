import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { haptics } from '@/lib/haptics';

import type { Follow } from './use-follow';

export function FollowButton({ follow, size = 52 }: { follow: Follow; size?: number }) {
  const { t } = useTranslation();
  // On Stage it stays on through a song without chords, and must still be there to stop.
  if (!follow.on && !follow.hasChords) return null;
  return (
    <IconButton
      role="switch"
      aria-checked={follow.on}
      label={t('follow.name')}
      kind={follow.on ? 'primary' : 'soft'}
      icon={follow.on ? 'stop' : 'mic'}
      size={size}
      onPress={() => {
        haptics.select();
        follow.toggle();
      }}
    />
  );
}
