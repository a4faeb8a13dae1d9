import { chosenIn, type AttributeValues } from './attribute';

/** What a resident narrowed a list to: by attribute, a choice's key, or true for a switch that is on or a number above 0. */
export type AttributeFilters = Readonly<Record<string, string | true | undefined>>;

export const passesFilters = (values: AttributeValues, filters: AttributeFilters): boolean =>
  Object.entries(filters).every(
    ([key, wanted]) =>
      wanted === undefined ||
      (wanted === true ? Boolean(values[key]) : chosenIn(values[key]).includes(wanted)),
  );

export const isFiltering = (filters: AttributeFilters): boolean => Object.values(filters).some(Boolean);
