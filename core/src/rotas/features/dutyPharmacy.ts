import { defineFeature } from '../../catalogue/manifest';

export const dutyPharmacy = defineFeature({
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
});
