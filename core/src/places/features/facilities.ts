import { definePlaces } from '../manifest';

export const facilities = definePlaces({
  key: 'facilities',
  engine: 'places',
  group: 'around',
  icon: 'business-outline',
  name: { en: 'Facilities', fr: 'Équipements' },
  summary: {
    en: 'Pools, libraries and parks, with hours',
    fr: 'Piscines, bibliothèques et parcs, avec horaires',
  },
  selection: 'town',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['location'],
  texts: {
    add: { en: 'New facility', fr: 'Nouvel équipement' },
    empty: { en: 'No facilities yet', fr: 'Aucun équipement pour le moment' },
    search: { en: 'A name, a kind or a street', fr: 'Un nom, un type ou une rue' },
  },
  hours: 'opening',
  mainAction: 'directions',
  attributes: {
    kind: {
      type: 'choice',
      label: { en: 'Kind', fr: 'Type' },
      icon: 'business-outline',
      filters: true,
      inList: true,
      synonyms: ['category', 'catégorie', 'type d’équipement', 'amenity', 'leisure'],
      choices: {
        library: {
          label: { en: 'Library', fr: 'Bibliothèque' },
          icon: 'book-outline',
          synonyms: ['médiathèque', 'ludothèque'],
        },
        pool: {
          label: { en: 'Pool', fr: 'Piscine' },
          icon: 'water-outline',
          synonyms: ['swimming', 'aquatique', 'nautique'],
        },
        sport: {
          label: { en: 'Sport', fr: 'Sport' },
          icon: 'football-outline',
          synonyms: ['pitch', 'stadium', 'gymnase', 'stade', 'sportif', 'dojo'],
        },
        park: {
          label: { en: 'Park', fr: 'Parc' },
          icon: 'leaf-outline',
          synonyms: ['garden', 'playground', 'jardin', 'square', 'aire de jeux'],
        },
        culture: {
          label: { en: 'Culture', fr: 'Culture' },
          icon: 'color-palette-outline',
          synonyms: ['museum', 'theatre', 'cinema', 'arts centre', 'musée', 'culturel'],
        },
        hall: {
          label: { en: 'Hall', fr: 'Salle' },
          icon: 'people-outline',
          synonyms: ['community centre', 'foyer', 'maison de quartier'],
        },
        office: {
          label: { en: 'Public service', fr: 'Service public' },
          icon: 'business-outline',
          synonyms: ['townhall', 'town hall', 'post office', 'police', 'mairie', 'ccas'],
        },
        other: { label: { en: 'Other', fr: 'Autre' } },
      },
    },
    stepFree: {
      type: 'switch',
      label: { en: 'Step-free', fr: 'Accès sans marche' },
      icon: 'accessibility-outline',
      whenOff: { en: 'Has steps', fr: 'Accès avec marches' },
      filters: true,
      inList: true,
      synonyms: ['wheelchair', 'accessible', 'accessibilité', 'pmr', 'accès pmr'],
    },
  },
});
