import { MAX_EQ_DECIBELS } from '@salterio/core/rules/eq';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';

import { BandColumns } from './band-columns';
import { useBandText } from './use-band-text';

const POINTS_PER_DECIBEL = 7;
const CAP_HEIGHT = 28;
const TICKS = [-1, -0.5, 0, 0.5, 1].map((share) => share * MAX_EQ_DECIBELS);

const placeOf = (decibels: number) =>
  CAP_HEIGHT / 2 + (MAX_EQ_DECIBELS - decibels) * POINTS_PER_DECIBEL;

export const adviceTone = (decibels: number | null) =>
  !decibels ? 'tertiary' : decibels < 0 ? 'accent' : 'paid';

function Fader({ advice }: { advice: number | null }) {
  const colors = useColors();
  const text = useBandText();
  const tone = adviceTone(advice);
  const decibels = advice ?? 0;
  const travel = {
    top: placeOf(Math.max(0, decibels)),
    height: Math.abs(decibels) * POINTS_PER_DECIBEL,
  };
  const cap = {
    top: placeOf(decibels) - CAP_HEIGHT / 2,
    backgroundColor: advice === null ? colors.inset : colors[tone],
  };
  return (
    <>
      <Text variant="link" fontWeight="800" tone={tone} tabular allowFontScaling={false}>
        {advice === null ? '–' : text.signed(advice)}
      </Text>
      <View style={styles.lane}>
        {TICKS.map((tick) => (
          <View
            key={tick}
            style={[
              styles.tick,
              { top: placeOf(tick), width: tick ? 16 : '100%', backgroundColor: colors.hairline },
            ]}
          />
        ))}
        <View style={[styles.slot, { top: 4, bottom: 4, backgroundColor: colors.inset }]} />
        <View style={[styles.slot, travel, { backgroundColor: colors[tone] }]} />
        <View style={[styles.cap, cap]}>
          {advice === null ? (
            <Icon name="help" size={14} tone="secondary" />
          ) : (
            <View style={[styles.groove, { backgroundColor: colors.card }]} />
          )}
        </View>
      </View>
    </>
  );
}

/** The advice as a graphic equalizer would look. Null is a band that could not be judged. */
export function Faders({ advice }: { advice: (number | null)[] }) {
  const { t } = useTranslation();
  return (
    <BandColumns label={t('eq.fadersChart')}>
      {(band) => <Fader advice={advice[band]} />}
    </BandColumns>
  );
}

const styles = StyleSheet.create({
  lane: { width: '100%', height: placeOf(-MAX_EQ_DECIBELS) + CAP_HEIGHT / 2, alignItems: 'center' },
  tick: { position: 'absolute', height: 1 },
  slot: { position: 'absolute', width: 5, borderRadius: 3 },
  cap: {
    position: 'absolute',
    width: 22,
    height: CAP_HEIGHT,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 2px 4px rgba(0, 0, 0, 0.2)',
  },
  groove: { width: 14, height: 2, borderRadius: 1 },
});
