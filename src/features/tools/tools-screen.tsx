import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { Grid, Tile } from '@/components/ui/tile';

import { TunerBanner } from './tuner-banner';

const TOOLS = [
  { name: 'metronome', icon: 'timer', hue: 'clay' },
  { name: 'harmonizer', icon: 'people', hue: 'violet' },
  { name: 'eq', icon: 'options', hue: 'olive' },
  { name: 'cast', icon: 'tv', hue: 'river' },
] as const;

export function ToolsScreen() {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('common.tabs.tools')}>
      <TunerBanner />
      <SectionTitle title={t('tools.forTheBand')} />
      <Grid>
        {TOOLS.map(({ name, ...look }) => (
          <Tile
            key={name}
            {...look}
            title={t(`tools.${name}.title`)}
            hint={t(`tools.${name}.hint`)}
            onPress={() => router.push(`/${name}`)}
          />
        ))}
      </Grid>
      <Notice icon="mic" text={t('tools.followTip')} />
    </Screen>
  );
}
