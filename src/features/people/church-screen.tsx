import type { ChurchPage } from '@salterio/core/contracts/people';
import { XStack } from '@tamagui/stacks';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Cover, hueOf } from '@/components/ui/cover';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { PostList, WALL_WIDTH } from '@/features/wall/post-list';
import { usePostsOf } from '@/features/wall/wall-api';

import { Awaited, stillThere } from './awaited';
import { Banner, BANNER_PICTURE } from './banner';
import { membersOnly } from './members-only';
import { useChurchPage } from './people-api';
import { ChurchFollow } from './rows';

function ChurchBanner({ church }: { church: ChurchPage }) {
  const { t } = useTranslation();
  const { name, city, members, followers } = church;
  return (
    <Banner
      name={name}
      picture={<Cover hue={hueOf(name)} icon="home" size={BANNER_PICTURE} radius={RADIUS.pill} />}
      action={<ChurchFollow church={church} />}
      figures={[
        { label: t('people.figures.members', { count: members }), value: members },
        { label: t('people.figures.followers', { count: followers }), value: followers },
      ]}>
      <XStack alignItems="center" gap={8}>
        <Icon name="location" size={16} tone="secondary" />
        <Text variant="link" tone="secondary" flex={1}>
          {city}
        </Text>
      </XStack>
    </Banner>
  );
}

function Church() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useChurchPage(id);
  const posts = usePostsOf('ofChurch', id);
  const church = stillThere(query);
  return (
    <Screen title={t('people.church.title')} scroll={false} maxWidth={WALL_WIDTH}>
      {church ? (
        <PostList
          pages={posts}
          header={<ChurchBanner church={church} />}
          empty={
            <EmptyState
              icon="newspaper-outline"
              title={t('people.noPosts')}
              hint={t('people.church.noPostsHint')}
            />
          }
        />
      ) : (
        <Awaited query={query} gone={t('people.church.gone')} />
      )}
    </Screen>
  );
}

export const ChurchScreen = membersOnly(Church);
