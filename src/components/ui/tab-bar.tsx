import { clamp } from '@salterio/core/clamp';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { RADIUS, TAB_BAR_HEIGHT } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { haptics } from '@/lib/haptics';

import { Glass } from './glass';
import { Icon, type IconName } from './icon';
import { SlidingTrack } from './sliding-track';
import { Tap } from './tap';
import { Text } from './text';

const MAX_WIDTH = 480;
/** The bar's width over the font size at which "Herramientas" fits its fifth. */
const WIDTH_PER_FONT_POINT = 36;

export type Tab = { label: string; icon: IconName; activeIcon: IconName };

type Props = { tabs: readonly Tab[]; index: number; onChoose: (index: number) => void };

export function TabBar({ tabs, index, onChoose }: Props) {
  const colors = useColors();
  const width = Math.min(useWindowDimensions().width - 16, MAX_WIDTH);
  const lens = { backgroundColor: colors.accentSoft, borderColor: colors.accentOutline };

  function choose(place: number) {
    haptics.select();
    onChoose(place);
  }

  return (
    <Glass radius={TAB_BAR_HEIGHT / 2} style={{ width, height: TAB_BAR_HEIGHT, padding: 4 }}>
      <SlidingTrack
        role="tablist"
        count={tabs.length}
        index={index}
        spring="lens"
        swell={1.3}
        style={styles.row}
        thumbStyle={[styles.lens, lens]}
        onChoose={choose}>
        {tabs.map(({ label, icon, activeIcon }, place) => {
          const active = place === index;
          const tone = active ? 'accent' : 'tertiary';
          return (
            <Tap
              key={icon}
              role="tab"
              feel="icon"
              aria-selected={active}
              style={styles.tab}
              onPress={() => choose(place)}>
              <Icon name={active ? activeIcon : icon} size={24} tone={tone} />
              <Text
                variant="caption"
                tone={tone}
                fontSize={clamp(width / WIDTH_PER_FONT_POINT, 9, 11.5)}
                letterSpacing={-0.25}
                marginHorizontal={-4}
                allowFontScaling={false}>
                {label}
              </Text>
            </Tap>
          );
        })}
      </SlidingTrack>
    </Glass>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  lens: { top: 0, bottom: 0, borderRadius: RADIUS.pill, borderWidth: 1 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
});
