import type { Profile } from '@salterio/core/contracts/people';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { PostList, WALL_WIDTH } from '@/features/wall/post-list';
import { usePostsOf } from '@/features/wall/wall-api';

import { Awaited, stillThere } from './awaited';
import { membersOnly, type Member } from './members-only';
import { useProfile } from './people-api';
import { ProfileBanner } from './profile-banner';
import { SafetyMenu } from './safety-menu';

function NoPosts({ profile, own }: { profile: Profile; own: boolean }) {
  const { t } = useTranslation();
  if (profile.restrictions.includes('block')) {
    return (
      <EmptyState
        icon="ban-outline"
        title={t('people.block.state')}
        hint={t('people.block.hint')}
      />
    );
  }
  const compose = { label: t('wall.compose.title'), onPress: () => router.push('/compose') };
  return (
    <EmptyState
      icon="newspaper-outline"
      title={t('people.noPosts')}
      action={own ? compose : undefined}
    />
  );
}

function PersonPage({ account }: Member) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProfile(id);
  const posts = usePostsOf('ofPerson', id);
  const [menuOpen, setMenuOpen] = useState(false);
  const profile = stillThere(query);
  const own = id === account.id;
  const action = own ? (
    <IconButton
      icon="gift-outline"
      label={t('invites.title')}
      onPress={() => router.push('/invites')}
    />
  ) : (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('people.options')}
      onPress={() => setMenuOpen(true)}
    />
  );

  return (
    <Screen
      title={t(own ? 'people.myProfile' : 'people.profile')}
      scroll={false}
      maxWidth={WALL_WIDTH}
      actions={profile && action}>
      {profile ? (
        <>
          <PostList
            pages={posts}
            header={<ProfileBanner profile={profile} own={own} />}
            empty={<NoPosts profile={profile} own={own} />}
          />
          <SafetyMenu
            person={profile}
            target={{ targetType: 'user', targetId: id }}
            open={menuOpen}
            onClose={() => setMenuOpen(false)}
          />
        </>
      ) : (
        <Awaited query={query} gone={t('people.gone')} />
      )}
    </Screen>
  );
}

export const ProfileScreen = membersOnly(PersonPage);
