import type { Attributes, AttributeValues } from '@belfry/core/attributes/attribute';
import { describeValues, listedValues, type Description } from '@belfry/core/attributes/describe';
import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { Fact } from '../Fact';
import { iconNamed } from '../Icon';
import { Pill } from '../Pill';
import { attributeStrings } from './strings';

interface Props {
  attributes: Attributes;
  values: AttributeValues;
}

const toneOf = ({ value }: Description): Tone =>
  value === true ? 'action' : value === false ? 'warning' : 'neutral';

/** The values marked `inList`, as pills. Put them in a wrapping `Inline`. */
export function AttributePills({ attributes, values }: Props): ReactNode {
  const t = useStrings(attributeStrings);
  const language = useLanguage();
  return listedValues(attributes, values, language).flatMap((description) => {
    const { key, attribute, words } = description;
    const label = attribute.label[language];
    return words.map((value) => (
      <Pill
        key={key + value}
        tone={toneOf(description)}
        label={attribute.type === 'number' ? t('labelled', { label, value }) : value}
      />
    ));
  });
}

/** Every known value, as the lines of a detail screen. */
export function AttributeFacts({ attributes, values }: Props): ReactNode {
  const t = useStrings(attributeStrings);
  const language = useLanguage();
  return describeValues(attributes, values, language).map(({ key, attribute, words }) => {
    const value = words.join(', ');
    const text =
      attribute.type === 'switch' ? value : t('labelled', { label: attribute.label[language], value });
    return <Fact key={key} icon={iconNamed(attribute.icon)} text={text} />;
  });
}
