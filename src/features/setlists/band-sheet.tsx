import type { Bandmate, Setlist, SetlistMember } from '@salterio/core/contracts/setlists';
import { MAX_MEMBERS } from '@salterio/core/rules/setlists';
import { YStack } from '@tamagui/stacks';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/confirm';
import { Avatar } from '@/components/ui/cover';
import { Row } from '@/components/ui/row';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { ErrorNotice } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useTextWidth } from '@/hooks/use-text-width';
import { mediaSource } from '@/lib/media-source';
import { useAccount } from '@/lib/session';
import { toast } from '@/lib/toast';

import { leaderIdOf } from './collections';
import { setlistsApi } from './setlists-api';

export function BandmateAvatar({ mate, size }: { mate: Bandmate; size?: number }) {
  return <Avatar name={mate.displayName} picture={mediaSource(mate.avatarUrl)} size={size} />;
}

function MemberRow({ setlist, member }: { setlist: Setlist; member: SetlistMember }) {
  const { t } = useTranslation();
  const narrow = useTextWidth() < 360;
  const myId = useAccount()?.id;
  const { userId, displayName: name, role } = member;
  const handing = useMutation({
    mutationFn: () => setlistsApi.handOver(setlist.id, userId),
    onError: toast.error,
  });
  const iOwn = setlist.ownerId === myId;
  const mayHandOver = role !== 'leader' && (iOwn || leaderIdOf(setlist) === myId);
  const lead = t(userId === myId ? 'setlists.band.takeLead' : 'setlists.band.handOver');

  async function remove() {
    const agreed = await askToConfirm({
      title: t('setlists.band.remove', { name }),
      message: t('setlists.band.removeHint'),
      confirmLabel: t('setlists.item.remove'),
      danger: true,
    });
    if (agreed) await setlistsApi.removeMember(setlist.id, userId);
  }

  const handOver = mayHandOver && (
    <Button
      kind={narrow ? 'soft' : 'plain'}
      label={lead}
      aria-label={`${lead}: ${name}`}
      style={narrow ? { alignSelf: 'flex-start', marginTop: 4 } : { paddingHorizontal: 8 }}
      busy={handing.isPending}
      onPress={() => handing.mutate()}
    />
  );

  return (
    <Row
      title={userId === myId ? t('setlists.band.you', { name }) : name}
      subtitle={userId === setlist.ownerId ? t('setlists.band.owner') : undefined}
      leading={<BandmateAvatar mate={member} />}
      trailing={role === 'leader' && <Tag icon="radio" label={t('setlists.band.leader')} />}
      actions={
        <>
          {!narrow && handOver}
          {iOwn && userId !== myId && (
            <IconButton
              kind="plain"
              tone="danger"
              icon="person-remove-outline"
              label={t('setlists.band.remove', { name })}
              onPress={() => remove().catch(toast.error)}
            />
          )}
        </>
      }>
      {narrow && handOver}
    </Row>
  );
}

function Bandmates({ setlist }: { setlist: Setlist }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useQuery({
    queryKey: ['setlists', 'bandmates'],
    queryFn: setlistsApi.bandmates,
    staleTime: 0,
  });
  const adding = useMutation({
    mutationFn: (userId: string) => setlistsApi.addMember(setlist.id, userId),
    onError: toast.error,
  });
  if (error) return <ErrorNotice error={error} onRetry={refetch} />;
  const absent = data?.filter((mate) =>
    setlist.members.every(({ userId }) => userId !== mate.userId),
  );
  if (!absent?.length) return null;

  return (
    <YStack>
      <Text role="heading" variant="link" tone="secondary" paddingBottom={4}>
        {t('setlists.band.mates')}
      </Text>
      {absent.map((mate) => (
        <Row
          key={mate.userId}
          title={mate.displayName}
          leading={<BandmateAvatar mate={mate} />}
          actions={
            <IconButton
              kind="soft"
              icon="add"
              label={t('setlists.band.add', { name: mate.displayName })}
              disabled={adding.isPending && adding.variables === mate.userId}
              onPress={() => adding.mutate(mate.userId)}
            />
          }
        />
      ))}
    </YStack>
  );
}

type Props = SheetControl & { setlist: Setlist; onInvite: () => void };

export function BandSheet({ setlist, onInvite, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      tall
      title={t('setlists.band.title')}
      subtitle={t('setlists.band.count', { count: setlist.members.length, most: MAX_MEMBERS })}
      footer={<Button large icon="qr-code" label={t('setlists.band.invite')} onPress={onInvite} />}>
      <YStack>
        {setlist.members.map((member) => (
          <MemberRow key={member.userId} setlist={setlist} member={member} />
        ))}
      </YStack>
      <Bandmates setlist={setlist} />
    </Sheet>
  );
}
