import { offsetOf, type Camera, type Size } from '@belfry/core/geo/camera';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Palette } from '@/constants/theme';
import { useColours } from '@/hooks/useTheme';

const TILE = 480;
const RIVER = 'M-20 400C20 400 60 392 110 366S210 330 270 372S420 400 500 400';
const PARKS = 'M70 62h92v88h-92zM330 230h80v72h-80zM250 420h70v50h-70z';
const LANES =
  'M60 0V480M170 0V310M320 60V480M420 0V480M0 52H480M0 160H320M170 222H480M0 310H480M320 120H480M0 120H60M0 222H60M110 160V310';
const AVENUES =
  'M240 -10V20C240 140 262 190 250 280S240 420 240 490M-10 262H20C140 262 180 180 300 186S420 262 490 262';

/** One square of the plan. Its edges meet those of its neighbours. */
function tileIn({ goodTint, action, border, surface }: Palette): string {
  const line = (path: string, colour: string, width: number, opacity = 1): string =>
    `<path d="${path}" stroke="${colour}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE}" height="${TILE}" viewBox="0 0 ${TILE} ${TILE}" fill="none">
    <path d="${PARKS}" fill="${goodTint}"/>${line(RIVER, action, 26, 0.2)}
    ${line(LANES, border, 9)}${line(AVENUES, border, 17)}
    ${line(LANES, surface, 7)}${line(AVENUES, surface, 14)}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

/** Where tiles start along one side of the map, so as to cover it when one of them starts at `origin`. */
function startsAlong(length: number, origin: number, side: number): number[] {
  const first = Math.round(origin - side * Math.ceil(origin / side));
  return Array.from({ length: Math.ceil((length - first) / side) }, (_, index) => first + index * side);
}

/** An invented street plan that repeats for ever, and moves and grows with the camera. */
export function Streets({ camera, width, height }: Size & { camera: Camera }): ReactNode {
  const uri = tileIn(useColours());
  // The plan starts again at every third zoom, so that it is never a blur nor one vast block.
  const side = Math.round(TILE * 1.3 ** (camera.zoom % 3) * 0.6);
  const origin = offsetOf({ lat: 0, lng: 0 }, camera);
  return (
    <View aria-hidden style={styles.ground}>
      {startsAlong(height, origin.y, side).map((top, row) =>
        startsAlong(width, origin.x, side).map((left, column) => (
          <Image
            key={`${row}.${column}`}
            source={{ uri }}
            alt=""
            accessibilityLabel=""
            style={{ position: 'absolute', top, left, width: side, height: side }}
          />
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
