import { type BoardQuery, gameCalls, type GameName } from '@salterio/core/contracts/games';
import { YStack } from '@tamagui/stacks';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView } from '@/components/ui/states';
import { openProfile } from '@/features/people/person-avatar';
import { syncActions } from '@/features/sync/schedule';
import { useIsOnScreen } from '@/hooks/use-is-on-screen';
import { callApi } from '@/lib/http';

import { openGame } from './open-game';
import { Podium, PODIUM_PLACES } from './podium';
import { RankedRow } from './ranked-row';

type Props = BoardQuery & { game: GameName; userId: string };

export function Board({ game, userId, ...query }: Props) {
  const { t } = useTranslation();
  const board = useQuery({
    queryKey: ['game-board', game, query],
    enabled: useIsOnScreen(),
    staleTime: 0,
    async queryFn() {
      // The game just played may still be waiting in the queue.
      await syncActions.syncNow();
      return callApi(gameCalls.board, { params: { game }, query });
    },
  });

  return (
    <QueryView query={board}>
      {({ rows }) =>
        rows.length === 0 ? (
          <EmptyState
            icon="trophy-outline"
            title={t('games.boards.empty')}
            hint={t('games.boards.emptyHint')}
            action={{ label: t('games.boards.play'), icon: 'play', onPress: () => openGame(game) }}
          />
        ) : (
          <>
            <Podium rows={rows} userId={userId} onOpen={openProfile} />
            <YStack>
              {rows.slice(PODIUM_PLACES).map((row) => (
                <RankedRow
                  key={row.userId}
                  row={row}
                  isMine={row.userId === userId}
                  onPress={() => openProfile(row.userId)}
                />
              ))}
            </YStack>
          </>
        )
      }
    </QueryView>
  );
}
