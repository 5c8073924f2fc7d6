import type { GameName } from '@salterio/core/contracts/games';
import { total } from '@salterio/core/games/progress';
import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';

import { Card } from '@/components/ui/card';
import { Group, GroupRow } from '@/components/ui/group';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { Grid } from '@/components/ui/tile';
import { requireAccount } from '@/features/accounts/gate';
import { useAccount } from '@/lib/session';

import { Counter } from './counter';
import { GAME_WIDTH } from './layout';
import { openGame } from './open-game';
import { BANNER, Poster } from './poster';
import { SettingRow } from './setting-row';
import { STAR } from './stars';
import { useProgress } from './store';

const SQUARE = { width: '100%', aspectRatio: 1.1 } as const;

function GameCard({ game, poster }: { game: GameName; poster: ViewStyle }) {
  const { t } = useTranslation();
  const stars = total(useProgress(game).stars);
  return (
    <Tap style={{ flexGrow: 1 }} onPress={() => openGame(game)}>
      <Card flexGrow={1} padding={0} gap={0} overflow="hidden">
        <Poster game={game} style={poster} />
        <YStack padding={12} gap={2}>
          <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between">
            <Text variant="section">{t(`games.names.${game}`)}</Text>
            {stars > 0 && (
              <Counter label={t('games.starsLabel')} drawing={STAR} size={18} value={stars} />
            )}
          </XStack>
          <Text variant="detail" tone="secondary">
            {t(`games.taglines.${game}`)}
          </Text>
        </YStack>
      </Card>
    </Tap>
  );
}

export function GamesScreen() {
  const { t } = useTranslation();
  const isGuest = !useAccount();
  return (
    <Screen title={t('games.title')} maxWidth={GAME_WIDTH}>
      <YStack gap={12}>
        <GameCard game="sanctuary" poster={BANNER} />
        <Grid columns={2}>
          <GameCard game="psalmist" poster={SQUARE} />
          <GameCard game="trivia" poster={SQUARE} />
        </Grid>
      </YStack>
      <Group>
        <GroupRow
          icon="trophy"
          label={t('games.boards.title')}
          hint={t('games.boards.hint')}
          onPress={() => router.push('/games/boards')}
        />
        <SettingRow name="sounds" icon="volume-high" />
      </Group>
      {isGuest && (
        <Notice
          icon="phone-portrait-outline"
          text={t('games.guestHint')}
          action={{ label: t('games.signIn'), onPress: () => void requireAccount() }}
        />
      )}
    </Screen>
  );
}
