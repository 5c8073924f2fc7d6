import { NOTATIONS } from '@salterio/core/music/notation';
import { useTranslation } from 'react-i18next';

import { Group, GroupRow, ToggleRow } from '@/components/ui/group';
import { Segments } from '@/components/ui/segments';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { CHART_FONT_SIZE } from '@/features/chart/chart-view';

import { InstrumentSegments } from './instrument-segments';
import type { Choices, SongSetup } from './store';

type Props = SheetControl & {
  setup: SongSetup;
  withChords: boolean;
  onChoose: (choices: Choices) => void;
};

export function DisplaySheet({ setup, withChords, onChoose, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t('songView.display')}>
      {withChords && (
        <>
          <InstrumentSegments
            value={setup.instrument}
            onChange={(instrument) => onChoose({ instrument })}
          />
          <Segments
            label={t('songView.notation')}
            options={NOTATIONS.map((value) => ({ value, label: t(`chart.notations.${value}`) }))}
            value={setup.notation}
            onChange={(notation) => onChoose({ notation, lyricsOnly: false })}
          />
        </>
      )}
      <Group>
        <GroupRow
          label={t('songView.fontSize')}
          trailing={
            <Stepper
              label={t('songView.fontSize')}
              value={setup.fontSize}
              min={CHART_FONT_SIZE.min}
              max={CHART_FONT_SIZE.max}
              step={CHART_FONT_SIZE.step}
              onChange={(fontSize) => onChoose({ fontSize })}
            />
          }
        />
        {withChords && (
          <ToggleRow
            label={t('chart.lyricsOnly')}
            hint={t('songView.lyricsOnlyHint')}
            on={setup.lyricsOnly}
            onChange={(lyricsOnly) => onChoose({ lyricsOnly })}
          />
        )}
        {withChords && (
          <ToggleRow
            label={t('songView.diagrams')}
            disabled={setup.lyricsOnly}
            on={setup.showsDiagrams && !setup.lyricsOnly}
            onChange={(showsDiagrams) => onChoose({ showsDiagrams })}
          />
        )}
      </Group>
    </Sheet>
  );
}
