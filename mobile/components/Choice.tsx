import type { ReactNode } from 'react';
import { Chips, type ChoiceProps } from './Chips';
import { Select } from './Select';

/** One of the options: chips when they are few, a searchable sheet when they are many. */
export function Choice<Value>({
  mostChips = 4,
  ...props
}: ChoiceProps<Value> & { mostChips?: number }): ReactNode {
  return props.options.length > mostChips ? <Select {...props} /> : <Chips {...props} />;
}
