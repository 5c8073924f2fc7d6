import { type Chart, CREDIT_NAMES } from '@salterio/core/chart/model';
import type { Song } from '@salterio/core/contracts/songs';
import { keyName } from '@salterio/core/music/key';
import type { Notation } from '@salterio/core/music/notation';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useThemeNames } from '@/features/songs/use-theme-names';

type Fact = [label: string, value: string | undefined];

function Facts({ facts }: { facts: Fact[] }) {
  const known = facts.filter(([, value]) => value);
  if (known.length === 0) return null;
  return (
    <Card>
      {known.map(([label, value]) => (
        <XStack key={label} gap={16} justifyContent="space-between">
          <Text tone="secondary">{label}</Text>
          <Text flex={1} fontWeight="600" textAlign="right">
            {value}
          </Text>
        </XStack>
      ))}
    </Card>
  );
}

type Props = SheetControl & { song: Song; chart: Chart; notation: Notation };

export function CreditsSheet({ song, chart, notation, ...sheet }: Props) {
  const { t } = useTranslation();
  const { labelOf } = useThemeNames();
  return (
    <Sheet {...sheet} title={song.title} subtitle={song.artist}>
      <Facts
        facts={CREDIT_NAMES.map((name) => [t(`songView.credit.${name}`), chart.credits[name]])}
      />
      <Facts
        facts={[
          [t('songView.originalKey'), keyName(chart.key, notation)],
          [t('songView.time'), chart.time],
          [t('songView.tempo'), chart.tempo ? t('songView.bpm', { bpm: chart.tempo }) : ''],
          [t('songView.language'), t(`common.languages.${song.language}`)],
        ]}
      />
      <XStack flexWrap="wrap" gap={6}>
        {[...new Set(song.themes)].map((theme) => (
          <Tag key={theme} label={labelOf(theme)} />
        ))}
      </XStack>
    </Sheet>
  );
}
