import type { Position } from '@belfry/core/geo/distance';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStrings } from '@/hooks/useStrings';
import { openLink } from '@/services/links';
import { Button, type ButtonProps } from '../Button';
import { locationStrings } from './strings';

const directionsUrl = ({ lat, lng }: Position): string =>
  Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    android: `geo:${lat},${lng}?q=${lat},${lng}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  });

/** Opens the device's own maps app, which finds the way: only the destination is handed over. */
export function DirectionsButton({ to, ...button }: { to: Position } & Partial<ButtonProps>): ReactNode {
  const t = useStrings(locationStrings);
  return (
    <Button
      icon="navigate-outline"
      label={t('directions')}
      onPress={() => openLink(directionsUrl(to))}
      {...button}
    />
  );
}
