import { XStack, YStack } from '@tamagui/stacks';
import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/card';
import { Cover } from '@/components/ui/cover';
import type { IconName } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import type { Hue } from '@/constants/colors';
import { useRecords } from '@/features/sync/collection';

import { favorites, ownSongs } from './collections';

type Props = { title: string; count: number; icon: IconName; hue: Hue; href: Href };

function Shortcut({ title, count, icon, hue, href }: Props) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Tap
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: 130 * fontScale }}
      onPress={() => router.push(href)}>
      <Card
        flexGrow={1}
        flexDirection="row"
        alignItems="center"
        gap={8}
        padding={8}
        borderRadius={18}>
        <Cover hue={hue} icon={icon} size={42} radius={13} />
        <YStack flex={1}>
          <Text variant="link">{title}</Text>
          <Text variant="caption" fontWeight="400" tone="secondary">
            {t('library.songCount', { count })}
          </Text>
        </YStack>
      </Card>
    </Tap>
  );
}

export function LibraryShortcuts() {
  const { t } = useTranslation();
  const favoriteCount = useRecords(favorites).length;
  const ownCount = useRecords(ownSongs).length;
  return (
    <XStack gap={10} flexWrap="wrap">
      <Shortcut
        title={t('library.favorites.title')}
        count={favoriteCount}
        icon="heart"
        hue="rose"
        href="/favorites"
      />
      <Shortcut
        title={t('library.own.title')}
        count={ownCount}
        icon="create"
        hue="sky"
        href="/my-songs"
      />
    </XStack>
  );
}
