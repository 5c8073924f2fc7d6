import { DEFAULT_TEMPO } from '@salterio/core/melody/pulse';
import { USUAL_METRE } from '@salterio/core/rules/metronome';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { WIDE_FROM } from '@/constants/metrics';
import { rememberedStore } from '@/lib/storage/remembered';

import { MetronomeButtons, MetronomePanel } from './metronome-panel';
import { type MetronomeSetting, useMetronome } from './use-metronome';

const ROOMY_HEIGHT = 700;

const useSetting = rememberedStore<MetronomeSetting>('metronome', {
  tempo: DEFAULT_TEMPO,
  time: USUAL_METRE,
});
const change = (setting: Partial<MetronomeSetting>) => void useSetting.setState(setting);

export function MetronomeScreen() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const metronome = useMetronome(useSetting());
  return (
    <Screen
      title={t('metronome.title')}
      maxWidth={WIDE_FROM}
      footer={<MetronomeButtons metronome={metronome} onChange={change} />}>
      <MetronomePanel metronome={metronome} onChange={change} large={height >= ROOMY_HEIGHT} />
    </Screen>
  );
}
