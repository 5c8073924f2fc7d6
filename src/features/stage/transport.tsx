import type { Step } from '@salterio/core/stage/stops';
import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Glass } from '@/components/ui/glass';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { haptics } from '@/lib/haptics';

import { stageActions } from './store';
import type { Scene } from './use-scene';

const ICONS = {
  chord: { previous: 'chevron-back', next: 'chevron-forward' },
  section: { previous: 'play-back', next: 'play-forward' },
  song: { previous: 'play-skip-back', next: 'play-skip-forward' },
} as const;

function StepButton({ scene, by, way }: Step & { scene: Scene }) {
  const { t } = useTranslation();
  const colors = useColors();
  const destination = scene.destination({ by, way });
  const direction = way > 0 ? 'next' : 'previous';
  const isMain = by === 'chord' && way > 0;
  const fill = { backgroundColor: isMain ? colors.accent : colors.inset };

  return (
    <Tap
      aria-label={t(`stage.steps.${by}.${direction}`)}
      disabled={!destination}
      style={by === 'chord' ? [styles.chord, isMain && styles.main, fill] : styles.leap}
      onPress={() => {
        if (destination) stageActions.move(destination);
        haptics.select();
      }}>
      {isMain && (
        <Text variant="heading" tone="onAccent" maxFontSizeMultiplier={1.2}>
          {t('stage.steps.chord.name')}
        </Text>
      )}
      <Icon
        name={ICONS[by][direction]}
        size={by === 'chord' ? 28 : 20}
        tone={isMain ? 'onAccent' : 'text'}
      />
      {by !== 'chord' && (
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.2}>
          {t(`stage.steps.${by}.name`)}
        </Text>
      )}
    </Tap>
  );
}

/** The next chord is what a leader presses all service long, so it is by far the largest. */
export function Transport({ scene, children }: { scene: Scene; children?: ReactNode }) {
  return (
    <Glass radius={RADIUS.dock} style={styles.panel}>
      <XStack alignItems="center">
        <StepButton scene={scene} by="song" way={-1} />
        <StepButton scene={scene} by="section" way={-1} />
        {children}
        <StepButton scene={scene} by="section" way={1} />
        <StepButton scene={scene} by="song" way={1} />
      </XStack>
      <XStack gap={6}>
        <StepButton scene={scene} by="chord" way={-1} />
        <StepButton scene={scene} by="chord" way={1} />
      </XStack>
    </Glass>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 6, gap: 6 },
  leap: { flex: 1, height: 52, gap: 1, alignItems: 'center', justifyContent: 'center' },
  chord: {
    flex: 1,
    height: 64,
    flexDirection: 'row',
    gap: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.dock - 6,
  },
  main: { flex: 3 },
});
