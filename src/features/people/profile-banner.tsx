import type { Connection, Profile } from '@salterio/core/contracts/people';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { BADGE_LOOKS } from '@/features/invites/badge-shelf';

import { Banner, BANNER_PICTURE } from './banner';
import { FollowButton } from './follow-button';
import { PersonAvatar } from './person-avatar';
import { lift } from './restrictions';
import { openChurch, useInstrumentName } from './rows';

type Props = { profile: Profile; own: boolean };

function MainAction({ profile, own }: Props) {
  const { t } = useTranslation();
  const { id, displayName, followed, restrictions } = profile;
  if (own) {
    return (
      <Button
        kind="plain"
        icon="create-outline"
        label={t('accounts.profile.title')}
        onPress={() => router.push('/edit-profile')}
      />
    );
  }
  if (restrictions.includes('block')) {
    return (
      <Button
        kind="neutral"
        label={t('people.block.lift')}
        onPress={() => lift(profile, 'block')}
      />
    );
  }
  return <FollowButton what="person" id={id} name={displayName} followed={followed} />;
}

export function ProfileBanner({ profile, own }: Props) {
  const { t } = useTranslation();
  const { id, church, mutualFriends } = profile;
  const instrument = useInstrumentName(profile.instrument);
  const open = (kind: Connection) =>
    router.push({ pathname: '/connections/[id]', params: { id, kind } });

  return (
    <Banner
      name={profile.displayName}
      picture={<PersonAvatar person={profile} size={BANNER_PICTURE} />}
      action={<MainAction profile={profile} own={own} />}
      figures={[
        { label: t('people.figures.posts', { count: profile.posts }), value: profile.posts },
        {
          label: t('people.figures.followers', { count: profile.followers }),
          value: profile.followers,
          onPress: () => open('followers'),
        },
        {
          label: t('people.connections.following'),
          value: profile.following,
          onPress: () => open('following'),
        },
      ]}>
      <XStack flexWrap="wrap" gap={6}>
        {instrument && <Tag icon="musical-note" label={instrument} />}
        {profile.badges.map(({ level }) => (
          <Tag
            key={level}
            tone="success"
            icon={BADGE_LOOKS[level].icon}
            label={t(`invites.badges.${level}`)}
          />
        ))}
        {profile.followsYou && <Tag tone="secondary" label={t('people.followsYou')} />}
        {profile.restrictions.includes('mute') && (
          <Tag tone="paid" icon="volume-mute" label={t('people.mute.state')} />
        )}
      </XStack>
      {church && (
        <Tap feel="row" style={styles.line} onPress={() => openChurch(church.id)}>
          <Icon name="home" size={16} tone="accent" />
          <Text variant="link" tone="accent" flex={1} paddingVertical={4} numberOfLines={2}>
            {church.name} · {church.city}
          </Text>
        </Tap>
      )}
      {mutualFriends.count > 0 && (
        <Tap feel="row" style={styles.line} onPress={() => open('mutual')}>
          <XStack paddingRight={6}>
            {mutualFriends.some.map((friend) => (
              <View key={friend.id} marginRight={-6}>
                <PersonAvatar person={friend} size={26} />
              </View>
            ))}
          </XStack>
          <Text variant="link" tone="secondary" flex={1}>
            {t('people.mutualFriends', { count: mutualFriends.count })}
          </Text>
        </Tap>
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, marginVertical: -4 },
});
