import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBar } from '@/components/ui/tab-bar';
import { DOCK_HEIGHT, DOCK_SPACING, TAB_BAR_HEIGHT } from '@/constants/metrics';
import { StageDock, useStageDockShown } from '@/features/stage/stage-dock';
import { FloatingBarsContext } from '@/hooks/use-bottom-space';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';

import { TabScene } from './tab-scene';
import { useWarmTabs } from './use-warm-tabs';

const TABS = [
  { route: 'index', name: 'songs', glyph: 'musical-notes' },
  { route: 'tools', name: 'tools', glyph: 'options' },
  { route: 'stage', name: 'stage', glyph: 'radio' },
  { route: 'community', name: 'community', glyph: 'people' },
  { route: 'more', name: 'more', glyph: 'grid' },
] as const;

function useBarLift(): number {
  const { bottom } = useSafeAreaInsets();
  return Platform.OS === 'ios' ? Math.max(bottom, 12) : bottom + 12;
}

function FloatingBars({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const bottom = useBarLift();
  if (useKeyboardOpen()) return null;
  return (
    <View style={[styles.bars, { bottom }]}>
      <StageDock />
      <TabBar
        tabs={TABS.map(({ name, glyph }) => ({
          label: t(`common.tabs.${name}`),
          icon: `${glyph}-outline` as const,
          activeIcon: glyph,
        }))}
        index={state.index}
        onChoose={(index) => navigation.navigate(TABS[index].route)}
      />
    </View>
  );
}

export function MainTabs() {
  const warm = useWarmTabs(TABS.length);
  const dock = useStageDockShown() ? DOCK_HEIGHT + DOCK_SPACING : 0;
  return (
    <FloatingBarsContext value={useBarLift() + TAB_BAR_HEIGHT + dock}>
      <Tabs
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FloatingBars {...props} />}>
        {TABS.map(({ route }, place) => (
          <Tabs.Screen key={route} name={route} options={{ lazy: place >= warm }} />
        ))}
      </Tabs>
    </FloatingBarsContext>
  );
}

const styles = StyleSheet.create({
  bars: {
    position: 'absolute',
    left: 8,
    right: 8,
    alignItems: 'center',
    gap: DOCK_SPACING,
    pointerEvents: 'box-none',
  },
});
