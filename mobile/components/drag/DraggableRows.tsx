import { selectionAsync } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { commonStrings } from '@/constants/strings';
import { useStrings } from '@/hooks/useStrings';
import { Announcement } from '../Announcement';
import type { DragItem, DragListProps } from '../DragList';
import { useContentStyle } from '../Screen';
import { Text } from '../Text';
import { DragRow } from './DragRow';
import { useGrab } from './useGrab';

const inBrowser = Platform.OS === 'web';

/** A dropped row settles in a moment; until it has, the new order is not saved. */
const settling = { mass: 0.2, damping: 20, stiffness: 500, energyThreshold: 1e-4 };

/** A browser reports a row's new place only when its size changes too, so each place has its own, by a hair. */
const gapBelow = (index: number): number => 8 + (inBrowser ? index / 64 : 0);

function tick(): void {
  if (!inBrowser) selectionAsync().catch(() => undefined);
}

export function DraggableRows({ items, onReorder, hint }: DragListProps): ReactNode {
  const t = useStrings(commonStrings);
  const [lastMove, setLastMove] = useState<string>();
  const grab = useGrab();

  function lift(): void {
    grab.lift();
    tick();
  }

  function move(from: number, to: number): void {
    const keys = items.map((item) => item.key);
    keys.splice(to, 0, ...keys.splice(from, 1));
    onReorder(keys);
    setLastMove(t('moved', { name: items[from]?.title ?? '', position: to + 1, total: items.length }));
  }

  return (
    <GestureHandlerRootView style={styles.fill}>
      <DraggableFlatList<DragItem>
        data={[...items]}
        keyExtractor={(item) => item.key}
        renderItem={({ item, drag, isActive }) => {
          const index = items.indexOf(item);
          return (
            <View style={{ paddingBottom: gapBelow(index) }}>
              <DragRow
                item={item}
                lifted={isActive}
                onGrab={drag}
                onUp={index > 0 ? () => move(index, index - 1) : undefined}
                onDown={index < items.length - 1 ? () => move(index, index + 1) : undefined}
              />
            </View>
          );
        }}
        onDragBegin={lift}
        onPlaceholderIndexChange={tick}
        {...grab.listProps}
        onDragEnd={({ from, to }) => (from === to ? grab.putBack() : move(from, to))}
        ListHeaderComponent={
          hint ? (
            <Text variant="small" colour="muted" style={styles.hint}>
              {hint}
            </Text>
          ) : null
        }
        // A browser starts no drag without it; on a phone it would take the gesture from scrolling.
        activationDistance={inBrowser ? 1 : undefined}
        animationConfig={settling}
        initialNumToRender={32}
        containerStyle={styles.fill}
        style={inBrowser && styles.unpositioned}
        contentContainerStyle={useContentStyle()}
      />
      <Announcement text={lastMove} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hint: { paddingBottom: 12 },
  // The list expects rows to be measured from the top of its content. A browser takes off how far a positioned parent has scrolled.
  unpositioned: { position: 'static', transform: 'none' },
});
