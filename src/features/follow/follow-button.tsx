import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { haptics } from '@/lib/haptics';
import { toast } from '@/lib/toast';

import type { Follow } from './use-follow';

export function FollowButton({ follow, size = 52 }: { follow: Follow; size?: number }) {
  const { t } = useTranslation();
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
        if (follow.on || follow.hasChords) follow.toggle();
        else toast.show(t('follow.noChords.title'));
      }}
    />
  );
}
