import type { Standing } from '@salterio/core/contracts/trivia';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { Podium, PODIUM_PLACES } from '@/features/games/podium';
import { RankedRow } from '@/features/games/ranked-row';

const LEADERS = 5;

type Props = { standings: Standing[]; me: Standing };

function Rows({ standings, me, detailOf }: Props & { detailOf: (row: Standing) => string }) {
  const { t } = useTranslation();
  return (
    <YStack role="group" aria-label={t('trivia.standings')}>
      {standings.map((row) => (
        <RankedRow
          key={row.userId}
          row={row}
          isMine={row === me}
          subtitle={row.present ? detailOf(row) : t('trivia.away')}
        />
      ))}
    </YStack>
  );
}

/** Between questions: the leaders, and the player wherever they stand. */
export function Leaders({ standings, me }: Props) {
  const shown = standings.filter((row, place) => place < LEADERS || row === me);
  return (
    <Rows standings={shown} me={me} detailOf={({ gained }) => (gained > 0 ? `+${gained}` : '')} />
  );
}

export function FinalStandings({ standings, me }: Props) {
  const { t } = useTranslation();
  const winners = standings.filter(({ rank }) => rank === 1);
  const others = standings.slice(PODIUM_PLACES);
  return (
    <>
      <Text role="heading" variant="title" textAlign="center">
        {winners.length > 1 ? t('trivia.tie') : t('trivia.wins', { name: winners[0].displayName })}
      </Text>
      <Podium rows={standings} userId={me.userId} />
      {others.length > 0 && (
        <Rows
          standings={others}
          me={me}
          detailOf={({ right }) => t('trivia.rightCount', { right })}
        />
      )}
    </>
  );
}
