import {
  type BoardQuery,
  boardQuerySchema,
  type GameName,
  gameSchema,
} from '@salterio/core/contracts/games';
import { XStack, YStack } from '@tamagui/stacks';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { SignInPrompt } from '@/features/accounts/sign-in-prompt';
import { useTextWidth } from '@/hooks/use-text-width';
import { useAccount, useHasSession } from '@/lib/session';

import { Board } from './board';
import { GAME_WIDTH } from './layout';
import { Poster } from './poster';

const COVER = { width: 96, height: 96, borderRadius: RADIUS.card };

function BoardOrInvitation(props: BoardQuery & { game: GameName }) {
  const { t } = useTranslation();
  const account = useAccount();
  if (!useHasSession() || !account) {
    return (
      <SignInPrompt
        icon="trophy-outline"
        title={t('games.boards.signIn')}
        message={t('games.boards.signInHint')}
      />
    );
  }
  if (props.among === 'church' && !account.churchId) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('games.boards.noChurch')}
        hint={t('games.boards.noChurchHint')}
        action={{ label: t('games.boards.joinChurch'), onPress: () => router.push('/my-church') }}
      />
    );
  }
  return (
    <>
      <Board {...props} userId={account.id} />
      <Text variant="detail" tone="secondary" textAlign="center">
        {props.among === 'friends' ? t('games.boards.friendsHint') : account.church?.name}
      </Text>
      {props.among === 'friends' && (
        <Button
          kind="soft"
          icon="person-add"
          label={t('games.boards.findFriends')}
          onPress={() => router.push('/people')}
        />
      )}
    </>
  );
}

export function BoardsScreen() {
  const { t } = useTranslation();
  const game = gameSchema.catch('sanctuary').parse(useLocalSearchParams().game);
  const [among, setAmong] = useState<BoardQuery['among']>('friends');
  const [period, setPeriod] = useState<BoardQuery['period']>('week');
  const hasRoom = useTextWidth() >= 360;
  const choices = boardQuerySchema.shape;

  return (
    <Screen title={t('games.boards.title')} maxWidth={GAME_WIDTH}>
      <Segments
        label={t('games.boards.game')}
        options={gameSchema.options.map((value) => ({ value, label: t(`games.names.${value}`) }))}
        value={game}
        onChange={(chosen) => router.setParams({ game: chosen })}
      />
      <XStack alignItems="center" gap={14}>
        {hasRoom && <Poster game={game} style={COVER} />}
        <YStack flex={1}>
          <XStack flexWrap="wrap" columnGap={6}>
            {choices.period.options.map((value) => (
              <Chip
                key={value}
                label={t(`games.boards.period.${value}`)}
                selected={value === period}
                onPress={() => setPeriod(value)}
              />
            ))}
          </XStack>
          <Text variant="detail" tone="secondary">
            {t(`games.boards.rule.${period}`)}
          </Text>
        </YStack>
      </XStack>
      <Segments
        label={t('games.boards.among.label')}
        options={choices.among.options.map((value) => ({
          value,
          label: t(`games.boards.among.${value}`),
        }))}
        value={among}
        onChange={setAmong}
      />
      <BoardOrInvitation game={game} among={among} period={period} />
    </Screen>
  );
}
