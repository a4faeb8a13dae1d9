import { defineStrings } from '@/services/i18n';

export const locationStrings = defineStrings('location', {
  en: {
    directions: 'Directions',
    noMap: 'There is no map, because the town has not set one up.',
    openSettings: 'Open settings',
    refusedInBrowser: 'Location is off. To use it, allow location for this site in your browser’s settings.',
    refusedOnPhone: 'Location is off. To use it, allow location for this app in your phone’s settings.',
    unavailable: 'Your position could not be found. Check that location is switched on.',
  },
  fr: {
    directions: 'Itinéraire',
    noMap: 'Il n’y a pas de carte, car la commune n’en a pas configuré.',
    openSettings: 'Ouvrir les réglages',
    refusedInBrowser:
      'La localisation est désactivée. Pour l’utiliser, autorisez-la pour ce site dans les réglages du navigateur.',
    refusedOnPhone:
      'La localisation est désactivée. Pour l’utiliser, autorisez-la pour cette application dans les réglages du téléphone.',
    unavailable: 'Votre position est introuvable. Vérifiez que la localisation est activée.',
  },
});
