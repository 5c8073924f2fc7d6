import type { Invite } from '@salterio/core/contracts/invites';
import { XStack, YStack } from '@tamagui/stacks';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Cover } from '@/components/ui/cover';
import { PagedList } from '@/components/ui/list';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { ShortCode } from '@/components/ui/short-code';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { membersOnly, type Member } from '@/features/people/members-only';
import { openProfile, PersonAvatar } from '@/features/people/person-avatar';
import { useTimeAgo } from '@/hooks/use-time-ago';
import { copyText } from '@/lib/clipboard';
import { publicLink } from '@/lib/navigation';
import { shareText } from '@/lib/share';
import { toast } from '@/lib/toast';

import { BadgeShelf } from './badge-shelf';
import { useInviteProgress, useInvites } from './invites-api';

const WIDE = { flexGrow: 1, paddingHorizontal: 12 };

function CodeCard({ code }: { code: string }) {
  const { t } = useTranslation();
  const link = publicLink(`/invite/${code}`);
  return (
    <Card paddingTop={20}>
      <Text variant="link" tone="secondary" textAlign="center">
        {t('invites.yourCode')}
      </Text>
      <ShortCode code={code} />
      <XStack flexWrap="wrap" gap={8}>
        <Button
          kind="soft"
          icon="copy-outline"
          label={t('invites.copyCode')}
          style={WIDE}
          onPress={() => copyText(code)}
        />
        <Button
          kind="soft"
          icon="link"
          label={t('invites.copyLink')}
          style={WIDE}
          onPress={() => copyText(link)}
        />
      </XStack>
      <Button
        icon="share-outline"
        label={t('invites.share')}
        onPress={() => shareText(t('invites.message', { code, link })).catch(toast.error)}
      />
    </Card>
  );
}

function InviteRow({ invite: { invitee, acceptedAt } }: { invite: Invite }) {
  const { t } = useTranslation();
  const ago = useTimeAgo(acceptedAt);
  return invitee ? (
    <Row
      title={invitee.displayName}
      subtitle={ago}
      leading={<PersonAvatar person={invitee} size={48} />}
      onPress={() => openProfile(invitee.id)}
    />
  ) : (
    <Row
      title={t('people.unavailable')}
      subtitle={ago}
      leading={<Cover hue="dusk" icon="person" radius={RADIUS.pill} />}
    />
  );
}

function InviteList({ code, ...progress }: ComponentProps<typeof BadgeShelf> & { code: string }) {
  const { t } = useTranslation();
  const pages = useInvites(progress.accepted);
  return (
    <PagedList
      pages={pages}
      header={
        <YStack gap={16} paddingBottom={4}>
          <CodeCard code={code} />
          <BadgeShelf {...progress} />
          <SectionTitle title={t('invites.accepted', { accepted: progress.accepted })} />
        </YStack>
      }
      empty={<Text tone="secondary">{t('invites.none')}</Text>}
      renderItem={(invite) => <InviteRow invite={invite} />}
    />
  );
}

function Invites({ account }: Member) {
  const { t } = useTranslation();
  const query = useInviteProgress();
  return (
    <Screen title={t('invites.title')} scroll={!query.data}>
      {!query.data && <CodeCard code={account.inviteCode} />}
      <QueryView query={query}>
        {(progress) => <InviteList code={account.inviteCode} {...progress} />}
      </QueryView>
    </Screen>
  );
}

export const InvitesScreen = membersOnly(Invites);
