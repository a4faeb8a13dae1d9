import { definePlaces } from '../manifest';

export const markets = definePlaces({
  key: 'markets',
  engine: 'places',
  group: 'everyday',
  icon: 'basket-outline',
  name: { en: 'Markets', fr: 'Marchés' },
  summary: { en: 'Days, places and the next market', fr: 'Jours, lieux et prochain marché' },
  selection: 'town',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['location'],
  texts: {
    add: { en: 'New market', fr: 'Nouveau marché' },
    empty: { en: 'No markets yet', fr: 'Aucun marché pour le moment' },
    search: { en: 'A market or what it sells', fr: 'Un marché ou un produit' },
  },
  hours: 'sessions',
  mainAction: 'directions',
  unnamed: { en: 'Market', fr: 'Marché' },
  attributes: {
    goods: {
      type: 'choices',
      label: { en: 'Sells', fr: 'Produits' },
      icon: 'basket-outline',
      filters: true,
      inList: true,
      synonyms: ['products'],
      choices: {
        food: { label: { en: 'Food', fr: 'Alimentation' }, synonyms: ['alimentaire'] },
        local: {
          label: { en: 'Local growers', fr: 'Producteurs' },
          synonyms: ['farmers', 'organic', 'bio', 'paysan'],
        },
        flowers: { label: { en: 'Flowers', fr: 'Fleurs' } },
        clothes: { label: { en: 'Clothes', fr: 'Vêtements' } },
        antiques: { label: { en: 'Second-hand', fr: 'Brocante' }, synonyms: ['flea', 'puces'] },
      },
    },
    stalls: {
      type: 'number',
      label: { en: 'Stalls', fr: 'Étals' },
      icon: 'storefront-outline',
      max: 2000,
      synonyms: ['exposants', 'commerçants'],
    },
    covered: {
      type: 'switch',
      label: { en: 'Covered', fr: 'Couvert' },
      icon: 'umbrella-outline',
      inList: true,
    },
  },
});
