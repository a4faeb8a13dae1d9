import { allowedZoom, type Camera } from '@belfry/core/geo/camera';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { IconButton } from '../Button';
import { mapStrings } from './mapStrings';
import type { PinMapProps } from './PinMap';

interface Props extends Pick<PinMapProps, 'onPlace'> {
  camera: Camera;
  goTo(camera: Camera): void;
}

/** What pinching and tapping do, for those who use one finger, a keyboard or a screen reader. */
export function MapControls({ camera, goTo, onPlace }: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(mapStrings);
  const zoomBy = (step: number): void => goTo({ ...camera, zoom: allowedZoom(camera.zoom + step) });
  return (
    <View style={styles.controls}>
      <IconButton icon="add" label={t('zoomIn')} onPress={() => zoomBy(1)} />
      <IconButton icon="remove" label={t('zoomOut')} onPress={() => zoomBy(-1)} />
      {onPlace && (
        <IconButton icon="pin-outline" label={t('placeAtCentre')} onPress={() => onPlace(camera.centre)} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  controls: {
    position: 'absolute',
    top: 8,
    right: 8,
    borderRadius: radius.large,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
}));
