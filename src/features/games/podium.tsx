import type { BoardRow } from '@salterio/core/contracts/games';
import { XStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/cover';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { mediaSource } from '@/lib/media-source';

import { Art } from './art';
import { disc, type Drawing, line, PAINT, shape } from './drawing';
import { Motion } from './motion';

export const PODIUM_PLACES = 3;

/** By rank, so that players who tie stand equally high. */
const STEPS = [
  { height: 92, colors: ['#FFDF6B', '#F2A922'] },
  { height: 68, colors: ['#E4E9F2', '#AEB8CA'] },
  { height: 50, colors: ['#F5BE94', '#D98A52'] },
] as const;

const CROWN_OUTLINE = 'M8 35L5 17L14 24L20 12L26 24L35 17L32 35Z';
const CROWN: Drawing = [
  line(PAINT.deepGold, 4, CROWN_OUTLINE),
  shape(PAINT.gold, CROWN_OUTLINE),
  disc(PAINT.red, 20, 28, 2.6),
];

function Step({
  row: { rank, displayName, avatarUrl, score },
  isMine,
}: {
  row: BoardRow;
  isMine: boolean;
}) {
  const { t } = useTranslation();
  const { height, colors } = STEPS[rank - 1];
  return (
    <Motion name="rise" delayMs={220 * (PODIUM_PLACES - rank)}>
      <View
        accessible
        role="img"
        aria-label={t('games.place', { rank, name: displayName, score })}
        style={styles.step}>
        {rank === 1 && <Art drawing={CROWN} size={34} />}
        <Avatar name={displayName} picture={mediaSource(avatarUrl)} size={rank === 1 ? 64 : 52} />
        <Text
          variant="link"
          tone={isMine ? 'accent' : 'text'}
          textAlign="center"
          maxWidth="100%"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}>
          {displayName}
        </Text>
        <Text variant="heading" tabular maxFontSizeMultiplier={1.3}>
          {score}
        </Text>
        <LinearGradient colors={colors} style={[styles.block, { height }]}>
          <Text variant="title" color={PAINT.ink} allowFontScaling={false}>
            {rank}
          </Text>
        </LinearGradient>
      </View>
    </Motion>
  );
}

type Props = { rows: readonly BoardRow[]; userId: string; onOpen?: (userId: string) => void };

/** The first three of `rows`, with the winner in the middle. */
export function Podium({ rows, userId, onOpen }: Props) {
  return (
    <XStack alignItems="flex-end" justifyContent="center" gap={8}>
      {[rows.at(1), rows.at(0), rows.at(2)].map((row) => {
        if (!row) return null;
        const step = <Step row={row} isMine={row.userId === userId} />;
        return (
          <View key={row.userId} style={styles.column}>
            {onOpen ? <Tap onPress={() => onOpen(row.userId)}>{step}</Tap> : step}
          </View>
        );
      })}
    </XStack>
  );
}

const styles = StyleSheet.create({
  column: { width: '31%' },
  step: { alignItems: 'center', gap: 3 },
  block: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: 3,
    borderRadius: 6,
    borderTopLeftRadius: RADIUS.field,
    borderTopRightRadius: RADIUS.field,
  },
});
