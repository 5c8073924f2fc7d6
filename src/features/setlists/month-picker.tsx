import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { MIN_TARGET, RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { useLanguage } from '@/lib/preferences';

import { dayOf, formatDay, longDay, today } from './dates';

const COLUMN = '14.28%';
/** On the narrowest phones the card reaches into the gutters, so that each day fits a thumb. */
const MIN_WIDTH = 7 * MIN_TARGET + 4;

type Props = { value: string; onChange: (day: string) => void };

/** A month's days, in weeks that start on Sunday. */
export function MonthPicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const [year, chosenMonth] = value.split('-').map(Number);
  const [monthIndex, setMonthIndex] = useState(chosenMonth - 1);
  const dayAt = (number: number) => dayOf(year, monthIndex, number);
  const blanks = new Date(dayAt(1)).getUTCDay();
  const length = new Date(dayOf(year, monthIndex + 1, 0)).getUTCDate();

  return (
    <Card
      width="100%"
      minWidth={MIN_WIDTH}
      alignSelf="center"
      gap={0}
      padding={0}
      paddingBottom={8}>
      <XStack alignItems="center">
        <IconButton
          kind="plain"
          icon="chevron-back"
          label={t('setlists.previousMonth')}
          onPress={() => setMonthIndex(monthIndex - 1)}
        />
        <Text aria-live="polite" variant="row" flex={1} textAlign="center">
          {formatDay(dayAt(1), language, { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          kind="plain"
          icon="chevron-forward"
          label={t('setlists.nextMonth')}
          onPress={() => setMonthIndex(monthIndex + 1)}
        />
      </XStack>
      <XStack aria-hidden paddingVertical={4}>
        {Array.from({ length: 7 }, (_, weekday) => (
          <Text key={weekday} variant="caption" tone="tertiary" width={COLUMN} textAlign="center">
            {formatDay(dayAt(1 - blanks + weekday), language, { weekday: 'narrow' })}
          </Text>
        ))}
      </XStack>
      <XStack role="radiogroup" aria-label={t('setlists.date')} flexWrap="wrap">
        {Array.from({ length: blanks }, (_, blank) => (
          <View key={blank} width={COLUMN} />
        ))}
        {Array.from({ length }, (_, index) => dayAt(index + 1)).map((day, index) => (
          <Tap
            key={day}
            role="radio"
            aria-checked={day === value}
            aria-label={longDay(day, language)}
            style={[styles.day, day === value && { backgroundColor: colors.accent }]}
            onPress={() => onChange(day)}>
            <Text
              variant="row"
              tabular
              maxFontSizeMultiplier={1.4}
              tone={day === value ? 'onAccent' : day === today() ? 'accent' : 'text'}>
              {index + 1}
            </Text>
          </Tap>
        ))}
      </XStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  day: {
    width: COLUMN,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
});
