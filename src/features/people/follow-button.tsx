import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { haptics } from '@/lib/haptics';
import { toast } from '@/lib/toast';

import { setFollowed, type Followable } from './people-api';

type Props = { what: Followable; id: string; name: string; followed: boolean };

export function FollowButton({ what, id, name, followed }: Props) {
  const { t } = useTranslation();
  const { mutate, variables, isPending } = useMutation({
    mutationFn: (next: boolean) => setFollowed(what, id, next),
    scope: { id: `follow ${id}` },
    onError: toast.error,
  });
  const shown = isPending ? variables : followed;
  return (
    <Button
      kind={shown ? 'neutral' : 'primary'}
      label={t(shown ? 'people.following' : 'people.follow')}
      aria-label={t(shown ? 'people.followingName' : 'people.followName', { name })}
      compact
      style={{ minWidth: 84 }}
      onPress={() => {
        haptics.select();
        mutate(!shown);
      }}
    />
  );
}
