export const languages = ['en', 'fr'] as const;
export type Language = (typeof languages)[number];

/** One text in every language that Belfry speaks. */
export type Localized = Readonly<Record<Language, string>>;

export const languageNames: Localized = { en: 'English', fr: 'Français' };

/** The Intl locale behind each language: day first and a 24-hour clock in both. */
export const locales: Localized = { en: 'en-GB', fr: 'fr-FR' };

/** The first of someone's language tags ("fr-CA", "en;q=0.8") that Belfry speaks. */
export function pickLanguage(tags: readonly string[]): Language | undefined {
  for (const tag of tags) {
    const primary = tag.trim().toLowerCase().split(/[-_;]/)[0];
    const language = languages.find((candidate) => candidate === primary);
    if (language) return language;
  }
  return undefined;
}
