import { definePlaces } from '../manifest';

export const health = definePlaces({
  key: 'health',
  engine: 'places',
  group: 'health',
  icon: 'pulse-outline',
  name: { en: 'Health', fr: 'Santé' },
  summary: {
    en: 'Practitioners, and who takes new patients',
    fr: 'Les soignants, et qui prend de nouveaux patients',
  },
  selection: 'town',
  sinceAppVersion: '1.0.0',
  personalData: [],
  permissions: ['location'],
  texts: {
    add: { en: 'New practitioner', fr: 'Nouveau soignant' },
    empty: { en: 'No practitioners yet', fr: 'Aucun soignant pour le moment' },
    search: { en: 'A name or a speciality', fr: 'Un nom ou une spécialité' },
  },
  hours: 'opening',
  mainAction: 'call',
  groupBy: 'speciality',
  attributes: {
    newPatients: {
      type: 'switch',
      label: { en: 'Takes new patients', fr: 'Prend de nouveaux patients' },
      icon: 'person-add-outline',
      whenOff: { en: 'No new patients', fr: 'Pas de nouveaux patients' },
      filters: true,
      inList: true,
      synonyms: ['nouveaux patients'],
    },
    speciality: {
      type: 'choice',
      label: { en: 'Speciality', fr: 'Spécialité' },
      icon: 'pulse-outline',
      filters: true,
      synonyms: ['specialty', 'profession', 'healthcare', 'amenity'],
      choices: {
        doctor: {
          label: { en: 'Family doctor', fr: 'Généraliste' },
          icon: 'medkit-outline',
          synonyms: ['gp', 'general practitioner', 'médecin', 'médecine générale'],
        },
        dentist: { label: { en: 'Dentist', fr: 'Dentiste' }, icon: 'happy-outline', synonyms: ['dentaire'] },
        nurse: { label: { en: 'Nurse', fr: 'Infirmier' }, icon: 'bandage-outline', synonyms: ['infirmière'] },
        physiotherapist: {
          label: { en: 'Physiotherapist', fr: 'Kinésithérapeute' },
          icon: 'body-outline',
          synonyms: ['kiné'],
        },
        midwife: { label: { en: 'Midwife', fr: 'Sage-femme' }, icon: 'woman-outline' },
        paediatrician: {
          label: { en: 'Paediatrician', fr: 'Pédiatre' },
          icon: 'balloon-outline',
          synonyms: ['pediatrician'],
        },
        eyes: {
          label: { en: 'Eye care', fr: 'Ophtalmologie' },
          icon: 'eye-outline',
          synonyms: ['optometrist', 'ophthalmologist', 'ophtalmologue', 'ophtalmologiste', 'orthoptiste'],
        },
        mind: {
          label: { en: 'Mental health', fr: 'Santé mentale' },
          icon: 'chatbubbles-outline',
          synonyms: ['psychologist', 'psychotherapist', 'psychologue', 'psychiatre'],
        },
        specialist: {
          label: { en: 'Specialist', fr: 'Spécialiste' },
          synonyms: [
            'cardiologue',
            'dermatologue',
            'gynécologue',
            'radiologue',
            'rhumatologue',
            'orl',
            'médecin orl',
          ],
        },
        pharmacy: {
          label: { en: 'Pharmacy', fr: 'Pharmacie' },
          icon: 'medical-outline',
          synonyms: ['pharmacien'],
        },
        laboratory: { label: { en: 'Laboratory', fr: 'Laboratoire' }, icon: 'flask-outline' },
        other: { label: { en: 'Other', fr: 'Autre' } },
      },
    },
    homeVisits: {
      type: 'switch',
      label: { en: 'Makes home visits', fr: 'Se déplace à domicile' },
      icon: 'home-outline',
      inList: true,
      synonyms: ['visites à domicile'],
    },
  },
});
