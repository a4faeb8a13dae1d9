import { definePlaces } from '../manifest';

export const recycling = definePlaces({
  key: 'recycling',
  engine: 'places',
  group: 'everyday',
  icon: 'leaf-outline',
  name: { en: 'Recycling', fr: 'Points de tri' },
  summary: { en: 'Where to take each material', fr: 'Où déposer chaque matériau' },
  selection: 'town',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['location'],
  texts: {
    add: { en: 'New recycling point', fr: 'Nouveau point de tri' },
    empty: { en: 'No recycling points yet', fr: 'Aucun point de tri pour le moment' },
    search: { en: 'A material or a street', fr: 'Un matériau ou une rue' },
  },
  hours: 'opening',
  mainAction: 'directions',
  startsOnMap: true,
  unnamed: { en: 'Recycling point', fr: 'Point de tri' },
  attributes: {
    materials: {
      type: 'choices',
      label: { en: 'Materials', fr: 'Matériaux' },
      icon: 'leaf-outline',
      filters: true,
      inList: true,
      synonyms: ['material', 'déchets', 'type de déchets', 'flux'],
      choices: {
        glass: { label: { en: 'Glass', fr: 'Verre' }, tags: ['recycling:glass'] },
        bottles: {
          label: { en: 'Bottles and jars', fr: 'Bouteilles et bocaux' },
          tags: ['recycling:glass_bottles'],
        },
        paper: {
          label: { en: 'Paper', fr: 'Papier' },
          synonyms: ['journaux'],
          tags: ['recycling:paper', 'recycling:newspaper', 'recycling:magazines'],
        },
        packaging: {
          label: { en: 'Packaging', fr: 'Emballages' },
          synonyms: ['plastic', 'plastique'],
          tags: ['recycling:plastic', 'recycling:plastic_bottles', 'recycling:cans'],
        },
        cardboard: {
          label: { en: 'Cardboard', fr: 'Carton' },
          tags: ['recycling:cardboard', 'recycling:cartons', 'recycling:paper_packaging'],
        },
        clothes: {
          label: { en: 'Clothes', fr: 'Textiles' },
          synonyms: ['vêtements'],
          tags: ['recycling:clothes'],
        },
        batteries: { label: { en: 'Batteries', fr: 'Piles' }, tags: ['recycling:batteries'] },
        electrical: {
          label: { en: 'Electricals', fr: 'Appareils électriques' },
          synonyms: ['deee'],
          tags: ['recycling:electrical_appliances'],
        },
        garden: {
          label: { en: 'Garden waste', fr: 'Déchets verts' },
          synonyms: ['végétaux'],
          tags: ['recycling:green_waste'],
        },
        food: {
          label: { en: 'Food waste', fr: 'Biodéchets' },
          synonyms: ['compost'],
          tags: ['recycling:organic'],
        },
        bulky: { label: { en: 'Bulky items', fr: 'Encombrants' }, tags: ['recycling:furniture'] },
        household: {
          label: { en: 'Household waste', fr: 'Ordures ménagères' },
          synonyms: ['om'],
          tags: ['recycling:waste'],
        },
      },
    },
  },
});
