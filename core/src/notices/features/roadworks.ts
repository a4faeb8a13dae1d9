import { defineNotices } from '../manifest';

export const roadworks = defineNotices({
  key: 'roadworks',
  engine: 'notices',
  group: 'everyday',
  icon: 'construct-outline',
  name: { en: 'Roadworks', fr: 'Travaux' },
  summary: { en: 'Current and planned works', fr: 'Chantiers en cours et à venir' },
  selection: 'town',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: [],
  parts: ['position'],
  attributes: {
    effect: {
      type: 'choice',
      label: { en: 'Effect on traffic', fr: 'Effet sur la circulation' },
      icon: 'car-outline',
      required: true,
      inList: true,
      choices: {
        closed: { label: { en: 'Road closed', fr: 'Route barrée' }, icon: 'remove-circle-outline' },
        alternating: { label: { en: 'One lane', fr: 'Circulation alternée' }, icon: 'swap-vertical-outline' },
        slow: { label: { en: 'Delays', fr: 'Ralentissements' }, icon: 'hourglass-outline' },
        parking: { label: { en: 'No parking', fr: 'Stationnement interdit' }, icon: 'ban-outline' },
        pavement: { label: { en: 'Pavement closed', fr: 'Trottoir fermé' }, icon: 'walk-outline' },
        none: { label: { en: 'No disruption', fr: 'Aucune gêne' } },
      },
    },
    diversion: { type: 'text', label: { en: 'Diversion', fr: 'Déviation' }, icon: 'git-branch-outline' },
  },
  labels: {
    title: { en: 'Title', fr: 'Titre' },
    place: { en: 'Street', fr: 'Rue' },
    startsOn: { en: 'First day', fr: 'Premier jour' },
    endsOn: { en: 'Last day', fr: 'Dernier jour' },
    add: { en: 'New roadworks', fr: 'Nouveau chantier' },
    empty: { en: 'No roadworks now or planned', fr: 'Aucun chantier en cours ou prévu' },
  },
  period: (start, end) =>
    start === end
      ? { en: `On ${start}`, fr: `Le ${start}` }
      : { en: `${start} to ${end}`, fr: `Du ${start} au ${end}` },
  headings: { current: { en: 'Now', fr: 'En cours' }, planned: { en: 'Planned', fr: 'À venir' } },
  order: 'startingFirst',
  alertTopic: 'roadworks',
});
