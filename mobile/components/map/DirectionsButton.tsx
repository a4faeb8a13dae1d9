import type { ReactNode } from 'react';
import { useStrings } from '@/hooks/useStrings';
import { Button, type ButtonProps } from '../Button';
import { openDirections, type Destination } from './directions';
import { locationStrings } from './strings';

export function DirectionsButton({ to, ...button }: { to: Destination } & Partial<ButtonProps>): ReactNode {
  const t = useStrings(locationStrings);
  return (
    <Button icon="navigate-outline" label={t('directions')} onPress={() => openDirections(to)} {...button} />
  );
}
