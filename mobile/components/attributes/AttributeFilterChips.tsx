import type { Attribute, Attributes, AttributeValues } from '@belfry/core/attributes/attribute';
import { passesFilters, type AttributeFilters } from '@belfry/core/attributes/filters';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { Chip, type Option } from '../Chips';
import { Select } from '../Select';
import { attributeStrings } from './strings';

const MOST_CHIPS = 8;

type Wanted = AttributeFilters[string];

interface FilterProps {
  attribute: Attribute;
  wanted: Wanted;
  findsSomething(wanted: Wanted): boolean;
  onChange(wanted: Wanted): void;
}

function Filter({ attribute, wanted, findsSomething, onChange }: FilterProps): ReactNode {
  const t = useStrings(attributeStrings);
  const language = useLanguage();
  const label = attribute.label[language];
  const all: Option<Wanted>[] =
    'choices' in attribute
      ? Object.entries(attribute.choices).map(([value, choice]) => ({ value, label: choice.label[language] }))
      : [{ value: true, label }];
  const options = all.filter(({ value }) => value === wanted || findsSomething(value));

  if (options.length > MOST_CHIPS) {
    const every = { value: undefined, label: t('every', { label }) };
    return (
      <View style={styles.wholeLine}>
        <Select label={label} options={[every, ...options]} value={wanted} onChange={onChange} />
      </View>
    );
  }
  return options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      checked={option.value === wanted}
      onPress={() => onChange(option.value === wanted ? undefined : option.value)}
    />
  ));
}

interface Props {
  attributes: Attributes;
  /** The whole list: a filter that would find nothing in it is not offered. */
  items: readonly { attributes: AttributeValues }[];
  value: AttributeFilters;
  onChange(filters: AttributeFilters): void;
}

/** The chips of the attributes marked `filters`. Put them in a wrapping `Inline`. */
export function AttributeFilterChips({ attributes, items, value, onChange }: Props): ReactNode {
  return Object.entries(attributes)
    .filter(([, attribute]) => attribute.filters)
    .map(([key, attribute]) => (
      <Filter
        key={key}
        attribute={attribute}
        wanted={value[key]}
        findsSomething={(wanted) => items.some((item) => passesFilters(item.attributes, { [key]: wanted }))}
        onChange={(wanted) => onChange({ ...value, [key]: wanted })}
      />
    ));
}

const styles = StyleSheet.create({ wholeLine: { width: '100%' } });
