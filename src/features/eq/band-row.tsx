import { adviseBand } from '@salterio/core/eq/advice';
import type { BandResponse } from '@salterio/core/eq/response';
import { View } from '@tamagui/core';
import { useTranslation } from 'react-i18next';

import { GroupRow } from '@/components/ui/group';
import { Tag } from '@/components/ui/tag';

import { adviceTone } from './faders';
import { useBandText } from './use-band-text';

type Props = { band: number; response: BandResponse; before?: BandResponse };

/** One band in words: what was measured, and what to do. */
export function BandRow({ band, response, before }: Props) {
  const { t } = useTranslation();
  const text = useBandText();
  const advice = adviseBand(response);
  const move = advice === null ? 'none' : advice === 0 ? 'keep' : advice < 0 ? 'cut' : 'boost';
  const measured = t('eq.measured', { decibels: text.signed(response.decibels) });
  const earlier =
    before && !before.doubt
      ? t('eq.measuredBefore', { decibels: text.signed(before.decibels) })
      : '';

  return (
    <View accessible testID="eq-band">
      <GroupRow
        label={text.full(band)}
        hint={response.doubt ? t(`eq.doubts.${response.doubt}`) : measured + earlier}
        trailing={
          <Tag
            tone={adviceTone(advice)}
            label={t(`eq.moves.${move}`, { decibels: Math.abs(advice ?? 0) })}
          />
        }
      />
    </View>
  );
}
