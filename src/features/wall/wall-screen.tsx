import { XStack, YStack } from '@tamagui/stacks';
import { router, useFocusEffect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { SuspensionNotice } from '@/features/moderation/suspension';
import { NotificationBell } from '@/features/notifications/notification-bell';
import { membersOnly, VisitorPrompt, type Member } from '@/features/people/members-only';
import { openProfile, PersonAvatar } from '@/features/people/person-avatar';
import { STORIES_KEY } from '@/features/stories/stories-api';
import { StoriesStrip } from '@/features/stories/stories-strip';
import { queryClient } from '@/lib/queries';

import { useHasDraft } from './draft-store';
import { PostList, WALL_WIDTH } from './post-list';
import { FEED_KEY, useFeed } from './wall-api';

const findPeople = () => router.push('/people');
const openGames = () => router.push('/games');

/** A tab stays mounted, so coming back to it is the moment to look for news. */
function refreshIfOld() {
  for (const queryKey of [FEED_KEY, STORIES_KEY]) {
    void queryClient.refetchQueries({ queryKey, stale: true }, { cancelRefetch: false });
  }
}

function ComposePrompt({ account }: Member) {
  const { t } = useTranslation();
  const hasDraft = useHasDraft();
  return (
    <Card flexGrow={1} flexDirection="row" alignItems="center" paddingVertical={8}>
      <Tap
        aria-label={t('people.myProfile')}
        style={styles.avatar}
        onPress={() => openProfile(account.id)}>
        <PersonAvatar person={account} size={42} />
      </Tap>
      <Tap feel="row" style={styles.prompt} onPress={() => router.push('/compose')}>
        <Text variant="row" fontWeight="500" tone={hasDraft ? 'accent' : 'secondary'} flex={1}>
          {t(hasDraft ? 'wall.resumeDraft' : 'wall.prompt')}
        </Text>
        <Icon name="create" size={24} tone="accent" />
      </Tap>
    </Card>
  );
}

function GamesShortcut() {
  const { t } = useTranslation();
  return (
    <Tap onPress={openGames}>
      <Card
        flexGrow={1}
        gap={1}
        paddingVertical={8}
        paddingHorizontal={12}
        alignItems="center"
        justifyContent="center">
        <Icon name="game-controller" size={24} tone="accent" />
        <Text variant="caption" tone="secondary">
          {t('wall.games')}
        </Text>
      </Card>
    </Tap>
  );
}

function Wall({ account }: Member) {
  const { t } = useTranslation();
  const feed = useFeed();
  useFocusEffect(refreshIfOld);
  return (
    <Screen
      kind="tab"
      title={t('common.tabs.community')}
      scroll={false}
      maxWidth={WALL_WIDTH}
      actions={
        <>
          <IconButton icon="search" label={t('people.find.label')} onPress={findPeople} />
          <NotificationBell />
        </>
      }>
      <PostList
        pages={feed}
        header={
          <>
            <StoriesStrip account={account} />
            <XStack gap={8}>
              <YStack flex={1}>
                {account.suspended ? <SuspensionNotice /> : <ComposePrompt account={account} />}
              </YStack>
              <GamesShortcut />
            </XStack>
          </>
        }
        empty={
          <EmptyState
            icon="people-outline"
            title={t('wall.empty')}
            hint={t('wall.emptyHint')}
            action={{ label: t('wall.findPeople'), icon: 'search', onPress: findPeople }}
          />
        }
      />
    </Screen>
  );
}

function VisitorWall() {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('common.tabs.community')} maxWidth={WALL_WIDTH}>
      <VisitorPrompt />
      <Button
        kind="soft"
        icon="game-controller"
        label={t('wall.games')}
        style={styles.centred}
        onPress={openGames}
      />
    </Screen>
  );
}

export const WallScreen = membersOnly(Wall, VisitorWall);

const styles = StyleSheet.create({
  avatar: { justifyContent: 'center' },
  prompt: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  centred: { alignSelf: 'center' },
});
