import type { Localized } from '../i18n/language';

/** What brings a resident to the town hall, in the order shown. */
export const situations = {
  papers: { icon: 'id-card-outline', name: { en: 'Identity papers', fr: 'Papiers d’identité' } },
  children: { icon: 'happy-outline', name: { en: 'Birth and school', fr: 'Naissance et école' } },
  couple: { icon: 'heart-outline', name: { en: 'Marriage and partnership', fr: 'Mariage et Pacs' } },
  moving: { icon: 'cube-outline', name: { en: 'Moving house', fr: 'Déménagement' } },
  building: { icon: 'hammer-outline', name: { en: 'Building work', fr: 'Travaux et urbanisme' } },
  voting: { icon: 'flag-outline', name: { en: 'Voting and citizenship', fr: 'Élections et citoyenneté' } },
  help: { icon: 'hand-left-outline', name: { en: 'Getting help', fr: 'Aides et solidarité' } },
  death: { icon: 'flower-outline', name: { en: 'Bereavement', fr: 'Décès' } },
  other: { icon: 'clipboard-outline', name: { en: 'Other', fr: 'Autres démarches' } },
} as const satisfies Record<string, { icon: string; name: Localized }>;

export type Situation = keyof typeof situations;
export const situationKeys = Object.keys(situations) as Situation[];
