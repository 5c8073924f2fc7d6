import { unevenness } from '@salterio/core/eq/advice';
import type { BandResponse } from '@salterio/core/eq/response';
import { MAX_EQ_DECIBELS } from '@salterio/core/rules/eq';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';

import { BandColumns } from './band-columns';
import { Legend } from './legend';
import { useBandText } from './use-band-text';

const HALF_HEIGHT = 54;
/** Two measurements of an unchanged room differ by less than this. */
const SAME_DECIBELS = 0.4;

function Deviation({ band: { decibels, doubt }, color }: { band: BandResponse; color: string }) {
  const height = Math.max(2, Math.min(1, Math.abs(decibels) / MAX_EQ_DECIBELS) * HALF_HEIGHT);
  return (
    <View
      width="30%"
      height={doubt ? 0 : height}
      marginTop={decibels >= 0 ? HALF_HEIGHT - height : HALF_HEIGHT}
      borderRadius={3}
      backgroundColor={color}
    />
  );
}

/** The room before and after the mixer was adjusted. */
export function Comparison({ before, after }: { before: BandResponse[]; after: BandResponse[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const text = useBandText();
  const [was, is] = unevenness(before, after);
  const verdict = Math.abs(is - was) < SAME_DECIBELS ? 'same' : is < was ? 'better' : 'worse';

  return (
    <Card>
      <View gap={2}>
        <Text role="heading" variant="heading">
          {t(`eq.verdicts.${verdict}`)}
        </Text>
        <Text tone="secondary">
          {t('eq.unevenness', { was: text.number(was), is: text.number(is) })}
        </Text>
      </View>
      <BandColumns label={t('eq.comparisonChart')}>
        {(band) => (
          <XStack width="100%" height={2 * HALF_HEIGHT} justifyContent="center" gap={2}>
            <View
              position="absolute"
              top={HALF_HEIGHT}
              width="100%"
              height={1}
              backgroundColor={colors.hairline}
            />
            <Deviation band={before[band]} color={colors.tertiary} />
            <Deviation band={after[band]} color={colors.accent} />
          </XStack>
        )}
      </BandColumns>
      <Legend tertiary={t('eq.before')} accent={t('eq.after')} />
    </Card>
  );
}
