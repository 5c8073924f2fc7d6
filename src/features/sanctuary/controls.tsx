import { ABILITIES, type Ability } from '@salterio/core/sanctuary/abilities';
import type { Direction } from '@salterio/core/sanctuary/grid';
import { canInvoke } from '@salterio/core/sanctuary/hero';
import { canWieldTool } from '@salterio/core/sanctuary/tools';
import { XStack, YStack } from '@tamagui/stacks';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Cover } from '@/components/ui/cover';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { Art } from '@/features/games/art';
import { PAINT } from '@/features/games/drawing';

import { ABILITY_LOOKS } from './ability-looks';
import { SLING, TRUMPET } from './art/things';
import { type Play, useGame } from './play';

const ARROWS = {
  up: 'caret-up',
  right: 'caret-forward',
  down: 'caret-down',
  left: 'caret-back',
} as const;

type Props = { play: Play; /** The side of one key. */ size: number };

function Arrow({ play, size, direction }: Props & { direction: Direction }) {
  const { t } = useTranslation();
  const wasTouched = useRef(false);
  return (
    <Tap
      feel="icon"
      aria-label={t(`sanctuary.controls.${direction}`)}
      style={[styles.centred, styles.key, { width: size, height: size }]}
      onPressIn={() => {
        wasTouched.current = true;
        play.hold(direction);
      }}
      onPressOut={() => play.release(direction)}
      onPress={() => {
        // A screen reader presses without touching.
        if (!wasTouched.current) play.press(direction);
        wasTouched.current = false;
      }}>
      <Icon name={ARROWS[direction]} size={size / 2} />
    </Tap>
  );
}

export function DirectionPad(props: Props) {
  const { t } = useTranslation();
  return (
    <YStack alignItems="center">
      <Arrow {...props} direction="up" />
      <XStack>
        <Arrow {...props} direction="left" />
        <Tap
          feel="icon"
          aria-label={t('sanctuary.controls.wait')}
          style={[styles.centred, { width: props.size }]}
          onPress={() => props.play.press('wait')}>
          <Icon name="hourglass-outline" size={18} tone="secondary" />
        </Tap>
        <Arrow {...props} direction="right" />
      </XStack>
      <Arrow {...props} direction="down" />
    </YStack>
  );
}

function AbilityButton({ play, ability }: { play: Play; ability: Ability }) {
  const { t } = useTranslation();
  const count = useGame(play, (game) => game.uses[ability]);
  const isReady = useGame(play, (game) => canInvoke(game, ability));
  const name = t(`sanctuary.abilities.${ability}.name`);
  return (
    <Tap
      feel="icon"
      aria-label={`${name}, ${t('sanctuary.uses', { count })}`}
      disabled={!isReady}
      onPress={() => play.press(ability)}>
      <Cover {...ABILITY_LOOKS[ability]} size={44} radius={22} />
      <View style={[styles.centred, styles.count]}>
        <Text variant="caption" color={PAINT.ink} allowFontScaling={false}>
          {count}
        </Text>
      </View>
    </Tap>
  );
}

/** Dimmed rather than disabled: a press during a step must wait in the queue for its turn. */
function ToolButton({ play, size, tool }: Props & { tool: 'trumpet' | 'sling' }) {
  const { t } = useTranslation();
  const isReady = useGame(play, canWieldTool);
  const side = size * 1.45;
  return (
    <View style={!isReady && styles.dim}>
      <Tap
        feel="icon"
        aria-label={t(`sanctuary.controls.${tool}`)}
        style={[styles.centred, styles.tool, { width: side, height: side }]}
        onPress={() => play.press('use')}>
        <Art drawing={tool === 'sling' ? SLING : TRUMPET} size={size} />
      </Tap>
    </View>
  );
}

export function ActionButtons(props: Props) {
  const { story } = props.play.level;
  return (
    <YStack alignItems="center" gap={14}>
      {story === 'jericho' && <ToolButton {...props} tool="trumpet" />}
      {story === 'david' && <ToolButton {...props} tool="sling" />}
      <XStack gap={6}>
        {ABILITIES.map((ability) => (
          <AbilityButton key={ability} play={props.play} ability={ability} />
        ))}
      </XStack>
    </YStack>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  key: { borderRadius: RADIUS.field, backgroundColor: '#FFFFFF29' },
  tool: { borderRadius: RADIUS.pill, backgroundColor: PAINT.gold },
  dim: { opacity: 0.45 },
  count: {
    position: 'absolute',
    top: -4,
    right: -2,
    width: 18,
    height: 18,
    borderRadius: RADIUS.pill,
    backgroundColor: PAINT.white,
  },
});
