import { definePlaces } from '../manifest';

export const associations = definePlaces({
  key: 'associations',
  engine: 'places',
  group: 'around',
  icon: 'people-circle-outline',
  name: { en: 'Associations', fr: 'Associations' },
  summary: { en: 'Clubs by theme and audience', fr: 'Les associations par thème et par public' },
  selection: 'village',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['location'],
  texts: {
    add: { en: 'New association', fr: 'Nouvelle association' },
    empty: { en: 'No associations yet', fr: 'Aucune association pour le moment' },
    search: { en: 'A name or an activity', fr: 'Un nom ou une activité' },
  },
  hours: 'none',
  mainAction: 'email',
  groupBy: 'theme',
  mayBeNowhere: true,
  attributes: {
    theme: {
      type: 'choice',
      label: { en: 'Theme', fr: 'Thème' },
      icon: 'pricetag-outline',
      filters: true,
      synonyms: ['thématique', 'domaine', 'category', 'catégorie', 'club'],
      choices: {
        sport: { label: { en: 'Sport', fr: 'Sport' }, icon: 'football-outline', synonyms: ['sportive'] },
        culture: {
          label: { en: 'Culture', fr: 'Culture' },
          icon: 'musical-notes-outline',
          synonyms: ['art', 'music', 'musique', 'théâtre', 'patrimoine', 'culturelle'],
        },
        leisure: {
          label: { en: 'Leisure', fr: 'Loisirs' },
          icon: 'dice-outline',
          synonyms: ['games', 'jeux'],
        },
        solidarity: {
          label: { en: 'Helping others', fr: 'Solidarité' },
          icon: 'heart-outline',
          synonyms: ['charity', 'social', 'entraide', 'humanitaire', 'santé'],
        },
        nature: {
          label: { en: 'Nature', fr: 'Nature' },
          icon: 'leaf-outline',
          synonyms: ['environment', 'environnement'],
        },
        other: { label: { en: 'Other', fr: 'Autre' } },
      },
    },
    audience: {
      type: 'choices',
      label: { en: 'Audience', fr: 'Public' },
      icon: 'people-outline',
      filters: true,
      inList: true,
      synonyms: ['publics', 'public visé'],
      choices: {
        children: {
          label: { en: 'Children', fr: 'Enfants' },
          synonyms: ['kids', 'all ages', 'tout public', 'tous publics'],
        },
        teenagers: {
          label: { en: 'Teenagers', fr: 'Ados' },
          synonyms: ['youth', 'adolescents', 'jeunes', 'all ages', 'tout public', 'tous publics'],
        },
        adults: {
          label: { en: 'Adults', fr: 'Adultes' },
          synonyms: ['all ages', 'tout public', 'tous publics'],
        },
        seniors: {
          label: { en: 'Seniors', fr: 'Seniors' },
          synonyms: ['aînés', 'retraités', 'all ages', 'tout public', 'tous publics'],
        },
      },
    },
    meets: {
      type: 'text',
      label: { en: 'Meets', fr: 'Rendez-vous' },
      icon: 'calendar-outline',
      hint: {
        en: 'Such as: Tuesday evenings, in term time.',
        fr: 'Par exemple : le mardi soir, hors vacances.',
      },
      synonyms: ['horaires', 'créneaux'],
    },
    fee: {
      type: 'text',
      label: { en: 'Membership', fr: 'Cotisation' },
      icon: 'card-outline',
      synonyms: ['tarif', 'adhésion'],
    },
  },
});
