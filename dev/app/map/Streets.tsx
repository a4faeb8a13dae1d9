import { offsetOf, type Camera } from '@belfry/core/geo/camera';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, Path, Pattern, Rect } from 'react-native-svg';
import { useColours } from '@/hooks/useTheme';

const TILE = 480;
const RIVER = 'M-20 400C20 400 60 392 110 366S210 330 270 372S420 400 500 400';
const PARKS = 'M70 62h92v88h-92zM330 230h80v72h-80zM250 420h70v50h-70z';
const LANES =
  'M60 0V480M170 0V310M320 60V480M420 0V480M0 52H480M0 160H320M170 222H480M0 310H480M320 120H480M0 120H60M0 222H60M110 160V310';
const AVENUES =
  'M240 -10V20C240 140 262 190 250 280S240 420 240 490M-10 262H20C140 262 180 180 300 186S420 262 490 262';

/** An invented street plan that repeats for ever, and moves and grows with the camera. */
export function Streets({ camera }: { camera: Camera }): ReactNode {
  const colours = useColours();
  const id = `streets${useId().replace(/\W/g, '')}`;
  // The plan starts again at every third zoom, so that it is never a blur nor one vast block.
  const scale = 1.3 ** (camera.zoom % 3) * 0.6;
  const side = TILE * scale;
  const origin = offsetOf({ lat: 0, lng: 0 }, camera);
  return (
    <View aria-hidden style={styles.ground}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={id}
            patternUnits="userSpaceOnUse"
            x={origin.x % side}
            y={origin.y % side}
            width={side}
            height={side}
          >
            <G transform={`scale(${scale})`} fill="none">
              <Path d={PARKS} fill={colours.goodTint} />
              <Path d={RIVER} stroke={colours.action} strokeOpacity={0.2} strokeWidth={26} />
              <Path d={LANES} stroke={colours.border} strokeWidth={9} />
              <Path d={AVENUES} stroke={colours.border} strokeWidth={17} />
              <Path d={LANES} stroke={colours.surface} strokeWidth={7} />
              <Path d={AVENUES} stroke={colours.surface} strokeWidth={14} />
            </G>
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ ground: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
