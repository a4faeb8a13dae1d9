import { definePlaces } from '../manifest';

export const schools = definePlaces({
  key: 'schools',
  engine: 'places',
  group: 'families',
  icon: 'school-outline',
  name: { en: 'Schools', fr: 'Écoles' },
  summary: { en: 'Schools by level, with their menus', fr: 'Les écoles par niveau, avec leurs menus' },
  selection: 'town',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['location'],
  texts: {
    add: { en: 'New school', fr: 'Nouvelle école' },
    empty: { en: 'No schools yet', fr: 'Aucune école pour le moment' },
    search: { en: 'A school or a street', fr: 'Une école ou une rue' },
  },
  hours: 'none',
  mainAction: 'related',
  groupBy: 'level',
  related: { feature: 'canteen', param: 'school', label: { en: 'Canteen menu', fr: 'Menu de la cantine' } },
  attributes: {
    level: {
      type: 'choice',
      label: { en: 'Level', fr: 'Niveau' },
      icon: 'school-outline',
      filters: true,
      synonyms: ['libellé nature', 'school:FR', 'type d’établissement', 'type établissement', 'type'],
      choices: {
        daycare: {
          label: { en: 'Day care', fr: 'Crèche' },
          icon: 'balloon-outline',
          synonyms: ['childcare', 'multi-accueil'],
        },
        nursery: {
          label: { en: 'Nursery', fr: 'Maternelle' },
          icon: 'color-palette-outline',
          synonyms: ['kindergarten'],
        },
        primary: {
          label: { en: 'Primary', fr: 'Élémentaire' },
          icon: 'pencil-outline',
          synonyms: ['elementary', 'primaire'],
        },
        middle: { label: { en: 'Middle school', fr: 'Collège' }, icon: 'book-outline' },
        high: { label: { en: 'High school', fr: 'Lycée' }, icon: 'school-outline', synonyms: ['secondary'] },
        other: { label: { en: 'Other', fr: 'Autre' } },
      },
    },
    private: {
      type: 'switch',
      label: { en: 'Private school', fr: 'Établissement privé' },
      icon: 'ribbon-outline',
      inList: true,
      synonyms: ['privé'],
    },
    day: {
      type: 'text',
      label: { en: 'School day', fr: 'Horaires de classe' },
      icon: 'time-outline',
      inList: true,
      synonyms: ['hours', 'horaires', 'opening_hours'],
    },
    head: {
      type: 'text',
      label: { en: 'Head', fr: 'Direction' },
      icon: 'person-outline',
      synonyms: ['head teacher', 'directeur', 'directrice'],
    },
  },
});
