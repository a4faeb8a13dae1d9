import { locales, type Language } from '../i18n/language';
import {
  chosenIn,
  type Attribute,
  type Attributes,
  type AttributeValue,
  type AttributeValues,
} from './attribute';

function wordsFor(attribute: Attribute, value: AttributeValue, language: Language): string[] {
  switch (attribute.type) {
    case 'text':
      return [String(value)];
    case 'number':
      return [[value.toLocaleString(locales[language]), attribute.unit].filter(Boolean).join('\u00a0')];
    case 'switch': {
      const text = value === true ? attribute.label : attribute.whenOff;
      return text ? [text[language]] : [];
    }
    default:
      // A choice that this version of the app does not know is left out.
      return chosenIn(value).flatMap((key) => attribute.choices[key]?.label[language] ?? []);
  }
}

export interface Description {
  key: string;
  attribute: Attribute;
  value: AttributeValue;
  /** One text, or one for each choice made. */
  words: string[];
}

/** An item's known values in plain words, in the manifest's order. */
export function describeValues(
  attributes: Attributes,
  values: AttributeValues,
  language: Language,
): Description[] {
  return Object.entries(attributes).flatMap(([key, attribute]) => {
    const value = values[key] ?? null;
    if (value === null) return [];
    const words = wordsFor(attribute, value, language);
    return words.length > 0 ? [{ key, attribute, value, words }] : [];
  });
}

/** Those of them that show on each item of a list. */
export const listedValues: typeof describeValues = (...given) =>
  describeValues(...given).filter(({ attribute }) => attribute.inList);

/** The icon of the first choice that has one: a book for a library. */
export function iconOfValues(attributes: Attributes, values: AttributeValues): string | undefined {
  return Object.entries(attributes)
    .map(([key, attribute]) =>
      attribute.type === 'choice' ? attribute.choices[String(values[key])]?.icon : undefined,
    )
    .find(Boolean);
}
