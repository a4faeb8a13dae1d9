import { defineStrings } from '@/services/i18n';

export const mapStrings = defineStrings('map', {
  en: {
    cluster: '{{count}} close together',
    here: 'You are here',
    placeAtCentre: 'Put the pin in the middle of the map',
    sameSpot: 'At this spot',
    townHall: 'Town hall',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  fr: {
    cluster: '{{count}} points regroupés',
    here: 'Vous êtes ici',
    placeAtCentre: 'Placer le repère au centre de la carte',
    sameSpot: 'À cet endroit',
    townHall: 'Mairie',
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
  },
});
