import { catalogue } from '@belfry/core/catalogue/catalogue';
import type { Localized } from '@belfry/core/i18n/language';
import type { IconName } from '@/components/Icon';

const others: Partial<Record<IconName, Localized>> = {
  'link-outline': { en: 'Link', fr: 'Lien' },
  'globe-outline': { en: 'Website', fr: 'Site web' },
  'bus-outline': { en: 'Bus', fr: 'Bus' },
  'train-outline': { en: 'Train', fr: 'Train' },
  'bicycle-outline': { en: 'Bicycle', fr: 'Vélo' },
  'water-outline': { en: 'Water', fr: 'Eau' },
  'football-outline': { en: 'Sport', fr: 'Sport' },
  'film-outline': { en: 'Cinema', fr: 'Cinéma' },
  'musical-notes-outline': { en: 'Music', fr: 'Musique' },
  'ticket-outline': { en: 'Ticket', fr: 'Billet' },
  'map-outline': { en: 'Map', fr: 'Plan' },
  'chatbubbles-outline': { en: 'Conversation', fr: 'Discussion' },
};

/** The icons that a tile can take, with what a screen reader calls each. */
export const tileIcons: [string, Localized][] = Object.entries({
  ...others,
  ...Object.fromEntries(catalogue.map(({ icon, name }) => [icon, name])),
});
