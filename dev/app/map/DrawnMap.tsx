import { offsetOf, positionAt, type Camera, type Offset } from '@belfry/core/geo/camera';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { MapSurfaceProps } from '@/components/map/surface';
import { Touchable } from '@/components/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';
import { Streets } from './Streets';

const ARROWS: Partial<Record<string, Offset>> = {
  ArrowLeft: { x: -40, y: 0 },
  ArrowRight: { x: 40, y: 0 },
  ArrowUp: { x: 0, y: -40 },
  ArrowDown: { x: 0, y: 40 },
};
/** A finger that moves fewer points than this has tapped. */
const TAP = 6;
/** The top right corner, where the map's buttons would leave too little of a pin to tap. */
const BUTTONS = { width: 58, height: 102 };

const panned = (camera: Camera, by: Offset): Camera => ({ ...camera, centre: positionAt(by, camera) });

/** Stands in for Google's map. Its streets are invented; its positions and distances are true. */
export function DrawnMap({ camera, markers, onMove, onPress }: MapSurfaceProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [moved, setMoved] = useState({ from: camera, to: camera });
  const shown = moved.from === camera ? moved.to : camera;
  const grip = useRef({ pageX: 0, pageY: 0, locationX: 0, locationY: 0, shown });

  function moveTo(to: Camera): void {
    setMoved({ from: camera, to });
    onMove(to);
  }

  function take({ nativeEvent: { pageX, pageY, locationX, locationY } }: GestureResponderEvent): void {
    grip.current = { pageX, pageY, locationX, locationY, shown };
  }

  function drag({ nativeEvent }: GestureResponderEvent): void {
    const by = { x: grip.current.pageX - nativeEvent.pageX, y: grip.current.pageY - nativeEvent.pageY };
    if (Math.hypot(by.x, by.y) >= TAP) moveTo(panned(grip.current.shown, by));
  }

  function release(): void {
    const { locationX, locationY } = grip.current;
    if (grip.current.shown === shown)
      onPress?.(positionAt({ x: locationX - width / 2, y: locationY - height / 2 }, shown));
  }

  function onKeyDown(event: { key: string; preventDefault(): void }): void {
    const by = ARROWS[event.key];
    if (event.key === 'Enter') onPress?.(shown.centre);
    if (!by) return;
    event.preventDefault();
    moveTo(panned(shown, by));
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Streets camera={shown} width={width} height={height} />
      <View
        role="application"
        aria-label="Drawn map: the arrow keys move it"
        tabIndex={0}
        style={styles.ground}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={take}
        onResponderMove={drag}
        onResponderRelease={release}
        {...{ onKeyDown }}
      />
      {markers.map(({ key, position, label, face, onPress: open }) => {
        const { x, y } = offsetOf(position, shown);
        const covered = open && x > width / 2 - BUTTONS.width && y < BUTTONS.height - height / 2;
        if (covered || Math.abs(x) >= width / 2 || Math.abs(y) >= height / 2) return null;
        const at = { left: x + (width - TOUCH_TARGET) / 2, top: y + (height - TOUCH_TARGET) / 2 };
        return open ? (
          <Touchable key={key} aria-label={label} onPress={open} style={[styles.marker, at]}>
            {face}
          </Touchable>
        ) : (
          <View key={key} role="img" aria-label={label} style={[styles.marker, styles.inert, at]}>
            {face}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    position: 'absolute',
    inset: 0,
    outlineOffset: -3,
    ...{ touchAction: 'none', userSelect: 'none' },
  },
  marker: { position: 'absolute' },
  inert: { pointerEvents: 'none' },
});
