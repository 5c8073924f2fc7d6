import { useTranslation } from 'react-i18next';

import { Group, OnOffRow } from '@/components/ui/group';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { FontSizeRow, NotationSegments } from '@/features/chart/reading-choices';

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
          <NotationSegments
            value={setup.notation}
            onChange={(notation) => onChoose({ notation, lyricsOnly: false })}
          />
        </>
      )}
      <Group>
        <FontSizeRow value={setup.fontSize} onChange={(fontSize) => onChoose({ fontSize })} />
        {withChords && (
          <OnOffRow
            label={t('chart.lyricsOnly')}
            hint={t('songView.lyricsOnlyHint')}
            on={setup.lyricsOnly}
            onChange={(lyricsOnly) => onChoose({ lyricsOnly })}
          />
        )}
        {withChords && (
          <OnOffRow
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
