import type { SetlistItem } from '@salterio/core/contracts/setlists';
import { MAX_CAPO } from '@salterio/core/rules/chart';
import { READINGS } from '@salterio/core/stage/reading';
import { useTranslation } from 'react-i18next';

import { Group, GroupRow, OnOffRow } from '@/components/ui/group';
import { Segments } from '@/components/ui/segments';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { FontSizeRow, NotationSegments } from '@/features/chart/reading-choices';

import { playerChoices, type PlayerSetup } from './player-store';

type Props = SheetControl & { item: SetlistItem; setup: PlayerSetup };

export function PlayerSheet({ item, setup, ...sheet }: Props) {
  const { t } = useTranslation();
  const { change, setCapo } = playerChoices;
  return (
    <Sheet {...sheet} title={t('stage.mine')} subtitle={t('stage.mineHint')}>
      <Segments
        label={t('stage.reading')}
        options={READINGS.map((value) => ({ value, label: t(`stage.readings.${value}`) }))}
        value={setup.reading}
        onChange={(reading) => change({ reading })}
      />
      <Text variant="detail" tone="secondary" textAlign="center" marginTop={-6}>
        {t(`stage.readingHints.${setup.reading}`)}
      </Text>
      <NotationSegments
        value={setup.notation}
        onChange={(notation) => change({ notation, lyricsOnly: false })}
      />
      <Group>
        {setup.reading === 'guitar' && (
          <GroupRow
            label={t('stage.capo')}
            hint={t('stage.capoHint', { capo: item.capo })}
            trailing={
              <Stepper
                label={t('stage.capo')}
                value={setup.capo}
                min={0}
                max={MAX_CAPO}
                onChange={(capo) => setCapo(item, capo)}
              />
            }
          />
        )}
        <OnOffRow
          label={t('chart.lyricsOnly')}
          on={setup.lyricsOnly}
          onChange={(lyricsOnly) => change({ lyricsOnly })}
        />
        <OnOffRow
          label={t('stage.wholeChart')}
          on={setup.wholeChart}
          onChange={(wholeChart) => change({ wholeChart })}
        />
        {setup.wholeChart && (
          <FontSizeRow value={setup.fontSize} onChange={(fontSize) => change({ fontSize })} />
        )}
      </Group>
    </Sheet>
  );
}
