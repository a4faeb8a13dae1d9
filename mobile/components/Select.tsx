import { matchesSearch } from '@belfry/core/text/search';
import { useState, type ReactNode } from 'react';
import { commonStrings } from '@/constants/strings';
import { useStrings } from '@/hooks/useStrings';
import type { ChoiceProps } from './Chips';
import { Icon, type IconName } from './Icon';
import { SearchBox, useInputStyles } from './Input';
import { Inline, Stack } from './Layout';
import { Sheet } from './Sheet';
import { Check } from './Switch';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEARCH_FROM = 10;
const MOST_SHOWN = 80;

interface OpenerProps {
  label: string;
  shown: string | undefined;
  icon: IconName;
  onPress(): void;
}

/** Looks like a field, and opens a picker. */
export function PickerOpener({ label, shown, icon, onPress }: OpenerProps): ReactNode {
  const t = useStrings(commonStrings);
  const text = shown ?? t('choose');
  return (
    <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={useInputStyles().box}>
      <Inline>
        <Text grow colour={shown ? 'text' : 'muted'}>
          {text}
        </Text>
        <Icon name={icon} colour="muted" />
      </Inline>
    </Touchable>
  );
}

/** A sheet of options, searchable when they are many. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose(): void }): ReactNode {
  const t = useStrings(commonStrings);
  const [search, setSearch] = useState('');
  const matching = options.filter((option) => matchesSearch(search, [option.label]));
  return (
    <Sheet title={label} onClose={onClose}>
      {options.length >= SEARCH_FROM && <SearchBox label={t('search')} value={search} onChange={setSearch} />}
      <Stack gap={0} role="radiogroup" aria-label={label}>
        {matching.slice(0, MOST_SHOWN).map((option) => (
          <Check
            key={String(option.value)}
            role="radio"
            label={option.label}
            value={option.value === value}
            onChange={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Stack>
      {matching.length === 0 && <Text colour="muted">{t('noMatch')}</Text>}
      {matching.length > MOST_SHOWN && <Text colour="muted">{t('searchForMore')}</Text>}
    </Sheet>
  );
}

/** One choice among many. */
export function Select<Value>(props: ChoiceProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const shown = props.options.find((option) => option.value === props.value)?.label;
  return (
    <>
      <PickerOpener label={props.label} shown={shown} icon="chevron-down" onPress={() => setOpen(true)} />
      {open && <OptionSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
