import type { Official } from '@belfry/core/officials/api';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Select } from '@/components/Select';
import { Text } from '@/components/Text';
import { useStrings } from '@/hooks/useStrings';
import { threadStrings } from './strings';

interface Props {
  officials: readonly Pick<Official, 'id' | 'name' | 'role'>[];
  /** What choosing will do. */
  explanation: string;
  action: string;
  busy?: boolean;
  onChoose(officialId: string): void;
}

/** Picks the official to whom a message goes next. Nothing happens until its button is pressed. */
export function OfficialChooser({ officials, explanation, action, busy, onChoose }: Props): ReactNode {
  const t = useStrings(threadStrings);
  const [chosen, setChosen] = useState<string>();
  const options = officials.map(({ id, name, role }) => ({ value: id, label: `${name}, ${role}` }));
  return (
    <>
      <Text>{explanation}</Text>
      <Select label={t('official')} options={options} value={chosen} onChange={setChosen} />
      <Button label={action} disabled={!chosen} busy={busy} onPress={() => chosen && onChoose(chosen)} />
    </>
  );
}
