import type { MaybePlaced } from '@belfry/core/geo/distance';
import type { ReactNode } from 'react';
import type { ApiForm } from '@/hooks/useApiForm';
import { onDemand } from '../onDemand';
import type { FieldProps } from './Field';

export interface PositionFieldProps<Values extends MaybePlaced = MaybePlaced> extends Omit<
  FieldProps<Values>,
  'name'
> {
  /** For residents: the map and the coordinates stay folded away until they are asked for. */
  compact?: boolean;
}

const PositionPicker = onDemand(async () => (await import('./PositionPicker')).PositionPicker);

/** Holds the form's `lat` and `lng`: from the device's position, a pin on the map, or typed. */
export function PositionField<Values extends MaybePlaced>({
  form,
  ...props
}: PositionFieldProps<Values>): ReactNode {
  // A form's type is invariant in its values, though the picker touches only these two.
  return <PositionPicker form={form as unknown as ApiForm<MaybePlaced>} {...props} />;
}
