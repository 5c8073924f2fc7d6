import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { FLOATING_SHADOW, GUTTER, MIN_TARGET, RADIUS } from '@/constants/metrics';
import { useBottomSpace } from '@/hooks/use-bottom-space';
import { useColors } from '@/hooks/use-colors';
import { haptics } from '@/lib/haptics';

import { Icon } from './icon';

type Props<Item> = {
  items: Item[];
  /** `handle` is what the row is dragged by. A screen reader needs buttons of the row's own. */
  renderItem: (item: Item, index: number, handle: ReactNode) => ReactNode;
  /** Resolves once `items` shows the move. */
  onMove: (item: Item, index: number) => Promise<unknown>;
  header?: ReactElement;
  footer?: ReactElement;
};

/** A List whose rows are dragged into a new order. */
export function ReorderableList<Item extends { id: string }>(props: Props<Item>) {
  const { items, renderItem, onMove, header, footer } = props;
  const colors = useColors();
  const paddingBottom = useBottomSpace();
  // Shown while the move is being stored, or the row would first spring back.
  const [dropped, setDropped] = useState<Item[] | null>(null);
  // For its first frame, a drag in a scrolled list seems to be at the edge and would scroll it.
  const [underway, setUnderway] = useState(false);
  const shown = dropped ?? items;

  return (
    <DraggableFlatList
      data={shown}
      keyExtractor={({ id }) => id}
      activationDistance={8}
      containerStyle={styles.list}
      style={styles.scroller}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      autoscrollSpeed={underway ? 100 : 0}
      onPlaceholderIndexChange={() => {
        haptics.select();
        setUnderway(true);
      }}
      onDragEnd={({ data, from, to }) => {
        setUnderway(false);
        if (from === to) return;
        setDropped(data);
        void onMove(data[to], to).finally(() => setDropped(null));
      }}
      renderItem={({ item, drag, isActive }) => (
        <View style={[styles.row, isActive && [styles.lifted, { backgroundColor: colors.card }]]}>
          {renderItem(
            item,
            shown.indexOf(item),
            <View aria-hidden testID="drag-handle" style={styles.handle} {...grabbing(drag)}>
              <Icon name="reorder-two" size={24} tone="tertiary" />
            </View>,
          )}
        </View>
      )}
    />
  );
}

/** A Pressable would wait 50 ms in a browser, by when the list has taken the gesture as its own. */
const grabbing = (drag: () => void) =>
  Platform.OS === 'web' ? { onPointerDown: drag } : { onTouchStart: drag };

const styles = StyleSheet.create({
  list: { flex: 1, minHeight: 0, marginHorizontal: -GUTTER },
  // A browser measures rows less the scroll of a positioned ancestor, and drops would land wrong.
  scroller: { ...Platform.select<object>({ web: { position: 'static', transform: 'none' } }) },
  row: { marginHorizontal: -8, paddingHorizontal: 8, borderRadius: RADIUS.field },
  lifted: { boxShadow: FLOATING_SHADOW },
  handle: {
    width: MIN_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    ...Platform.select<object>({ web: { touchAction: 'none', cursor: 'grab' } }),
  },
});
