import type { Localized } from '../i18n/language';

interface Named {
  label: Localized;
  /** What else a file may call it, besides its key and its labels. */
  synonyms?: readonly string[];
}

export interface Choice extends Named {
  /** The name of an Ionicons glyph, for the items that have this choice. */
  icon?: string;
  /** Columns that give this choice when they say yes, as OpenStreetMap's do: recycling:glass. */
  tags?: readonly string[];
}

type Kind =
  | { type: 'text'; long?: boolean }
  | { type: 'number'; max: number; decimal?: boolean; unit?: string }
  /** With `whenOff`, "no" is worth telling and differs from "not known". `antonyms` name columns that say the opposite. */
  | { type: 'switch'; whenOff?: Localized; antonyms?: readonly string[] }
  | { type: 'choice' | 'choices'; choices: Readonly<Record<string, Choice>> };

/** A field that a feature adds to those of its engine. */
export type Attribute = Named &
  Kind & {
    /** The name of an Ionicons glyph. */
    icon: string;
    /** Shown to staff below the field. */
    hint?: Localized;
    required?: boolean;
    /** Residents can narrow the list by it. Not for texts. */
    filters?: boolean;
    /** Shown on each item of the list, and not only on its page. */
    inList?: boolean;
  };

export type Attributes = Readonly<Record<string, Attribute>>;

export type AttributeValue = string | number | boolean | string[];

/** One item's values. One that is missing or null is not known. */
export type AttributeValues = Record<string, AttributeValue | null>;

/** The keys that a choice's value holds, whether it allows one or several. */
export const chosenIn = (value: AttributeValue | null | undefined): string[] =>
  typeof value === 'string' ? [value] : Array.isArray(value) ? value : [];
