import type { Chart } from '@salterio/core/chart/model';
import { suggestCapo } from '@salterio/core/chart/suggest-capo';
import { keyName, transposeKey } from '@salterio/core/music/key';
import { MAX_CAPO } from '@salterio/core/rules/chart';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { ChoiceGrid } from '@/features/chart/choice-grid';

import type { SongSetup } from './store';

type Props = SheetControl & { chart: Chart; setup: SongSetup; onChange: (capo: number) => void };

export function CapoSheet({ chart, setup, onChange, ...sheet }: Props) {
  const { t } = useTranslation();
  const easiest = suggestCapo(chart, setup.key);
  const shapesAt = (capo: number) => keyName(transposeKey(setup.key, -capo), setup.notation);

  function choose(capo: number) {
    onChange(capo);
    sheet.onClose();
  }

  return (
    <Sheet
      {...sheet}
      title={t('songView.capo')}
      subtitle={t('songView.capoHint', { key: shapesAt(0) })}>
      <ChoiceGrid
        label={t('songView.capo')}
        choices={Array.from({ length: MAX_CAPO + 1 }, (_, capo) => ({
          label: String(capo),
          caption: shapesAt(capo),
          spoken: capo
            ? t('songView.capoWithShapes', { capo, shapes: shapesAt(capo) })
            : t('songView.noCapo'),
          notable: capo === easiest,
        }))}
        chosen={setup.capo}
        onChoose={choose}
      />
      <Notice
        icon="sparkles"
        text={
          easiest
            ? t('songView.easiestCapo', { capo: easiest, shapes: shapesAt(easiest) })
            : t('songView.easiestOpen')
        }
        action={
          easiest === setup.capo
            ? undefined
            : { label: t('songView.use'), onPress: () => choose(easiest) }
        }
      />
    </Sheet>
  );
}
