import type { Exercise } from '@salterio/core/singing/level';
import {
  type NoteScore,
  singingStars,
  type TakeScore,
  type Verdict,
} from '@salterio/core/singing/score';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { atOpacity } from '@/constants/colors';
import { RADIUS } from '@/constants/metrics';
import { ScoreSummary } from '@/features/games/score-summary';
import { useColors } from '@/hooks/use-colors';

import { VERDICT_LOOKS } from './verdict-looks';

const PRAISE_BY_STARS = ['none', 'one', 'two', 'three'] as const;
const VERDICTS = Object.keys(VERDICT_LOOKS) as Verdict[];

function NoteVerdict({
  syllable,
  note: { verdict, cents },
}: {
  syllable: string;
  note: NoteScore;
}) {
  const { t } = useTranslation();
  const { icon, tone } = VERDICT_LOOKS[verdict];
  const backgroundColor = atOpacity(useColors()[tone], 0.1);
  const sign = { sharp: '+', flat: '−', inTune: '', missed: '' }[verdict];
  const offBy = sign && sign + Math.abs(Math.round(cents));
  return (
    <View
      accessible
      role="img"
      aria-label={`${syllable}: ${t(`singing.verdicts.${verdict}`)} ${offBy}`.trim()}
      style={[styles.note, { backgroundColor }]}>
      <Text variant="row">{syllable}</Text>
      <XStack alignItems="center" minHeight={16}>
        <Icon name={icon} size={14} tone={tone} />
        <Text variant="caption" tone={tone} tabular>
          {offBy}
        </Text>
      </XStack>
    </View>
  );
}

type Props = { exercise: Exercise; take: TakeScore; previousBest: number };

export function TakeResult({ exercise, take, previousBest }: Props) {
  const { t } = useTranslation();
  const stars = singingStars(take.score);
  const countOf = (verdict: Verdict) =>
    take.notes.filter((note) => note.verdict === verdict).length;
  const wasHeard = countOf('missed') < take.notes.length;
  const title = t(wasHeard ? `singing.praise.${PRAISE_BY_STARS[stars]}` : 'singing.unheard');

  return (
    <>
      <Card padding={18} gap={16}>
        <ScoreSummary title={title} score={take.score} stars={stars} previousBest={previousBest} />
        <XStack gap={18}>
          {(['pitch', 'steadiness'] as const).map((part) => (
            <YStack key={part} flex={1} gap={6}>
              <Text variant="link" tone="secondary">
                {t(`singing.${part}`)} · {take[part]} %
              </Text>
              <ProgressBar label={t(`singing.${part}`)} share={take[part] / 100} />
            </YStack>
          ))}
        </XStack>
      </Card>
      {!wasHeard && <Notice icon="mic" text={t('singing.unheardHint')} />}
      <Card>
        <Text role="heading" variant="heading">
          {t('singing.noteByNote')}
        </Text>
        <XStack flexWrap="wrap" gap={6}>
          {VERDICTS.filter(countOf).map((verdict) => (
            <Tag
              key={verdict}
              {...VERDICT_LOOKS[verdict]}
              label={`${t(`singing.verdicts.${verdict}`)}: ${countOf(verdict)}`}
            />
          ))}
        </XStack>
        <XStack flexWrap="wrap" gap={6}>
          {take.notes.map((note, index) => (
            <NoteVerdict key={index} syllable={exercise.notes[index].syllable || '~'} note={note} />
          ))}
        </XStack>
        {countOf('sharp') + countOf('flat') > 0 && (
          <Text variant="detail" tone="secondary">
            {t('singing.centsHint')}
          </Text>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  note: { minWidth: 48, padding: 6, alignItems: 'center', borderRadius: RADIUS.small },
});
