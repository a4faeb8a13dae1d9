import { defineRotas } from '../manifest';

export const dutyPharmacy = defineRotas({
  key: 'duty-pharmacy',
  engine: 'rotas',
  group: 'health',
  icon: 'medkit-outline',
  name: { en: 'Duty pharmacy', fr: 'Pharmacie de garde' },
  summary: { en: 'Who is on duty now and next', fr: 'Qui est de garde, maintenant et ensuite' },
  selection: 'town',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: [],
  shape: 'duty',
  texts: {
    rotas: { en: 'Duties', fr: 'Gardes' },
    add: { en: 'New duty', fr: 'Nouvelle garde' },
    name: { en: 'Pharmacy', fr: 'Pharmacie' },
    next: { en: 'Next on duty', fr: 'Prochaines gardes' },
    empty: { en: 'No duty rota yet', fr: 'Aucune garde annoncée pour le moment' },
  },
});
