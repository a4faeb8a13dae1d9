import { defineNotices } from '../manifest';

export const lostFound = defineNotices({
  key: 'lost-found',
  engine: 'notices',
  group: 'everyday',
  icon: 'umbrella-outline',
  name: { en: 'Lost and found', fr: 'Objets trouvés' },
  summary: { en: 'What was found and where to collect it', fr: 'Ce qui a été trouvé et où le récupérer' },
  selection: 'city',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: [],
  parts: ['photo'],
  attributes: {
    kind: {
      type: 'choice',
      label: { en: 'Kind', fr: 'Catégorie' },
      icon: 'pricetag-outline',
      filters: true,
      choices: {
        keys: { label: { en: 'Keys', fr: 'Clés' }, icon: 'key-outline' },
        papers: {
          label: { en: 'Wallets and papers', fr: 'Portefeuilles et papiers' },
          icon: 'wallet-outline',
        },
        electronics: { label: { en: 'Electronics', fr: 'Électronique' }, icon: 'phone-portrait-outline' },
        clothes: { label: { en: 'Clothes and bags', fr: 'Vêtements et sacs' }, icon: 'shirt-outline' },
        glasses: {
          label: { en: 'Glasses and jewellery', fr: 'Lunettes et bijoux' },
          icon: 'glasses-outline',
        },
        other: { label: { en: 'Other', fr: 'Autre' } },
      },
    },
    collectAt: {
      type: 'text',
      label: { en: 'Where to collect', fr: 'Lieu de retrait' },
      icon: 'business-outline',
      required: true,
    },
    returned: {
      type: 'switch',
      label: { en: 'Returned', fr: 'Restitué' },
      icon: 'checkmark-circle-outline',
      inList: true,
    },
  },
  labels: {
    title: { en: 'What was found', fr: 'Objet trouvé' },
    place: { en: 'Where it was found', fr: 'Lieu de la découverte' },
    startsOn: { en: 'Found on', fr: 'Trouvé le' },
    endsOn: { en: 'Shown until', fr: 'Visible jusqu’au' },
    add: { en: 'New found item', fr: 'Nouvel objet trouvé' },
    empty: { en: 'Nothing has been handed in', fr: 'Aucun objet n’a été déposé' },
  },
  period: (start) => ({ en: `Found on ${start}`, fr: `Trouvé le ${start}` }),
  headings: {
    current: { en: 'To collect', fr: 'À récupérer' },
    settled: { en: 'Back with their owners', fr: 'Rendus à leur propriétaire' },
  },
  order: 'newestFirst',
  settledBy: 'returned',
  usualDays: 90,
});
