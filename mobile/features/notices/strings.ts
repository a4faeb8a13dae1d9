import { defineStrings } from '@/services/i18n';

export const noticeStrings = defineStrings('notices', {
  en: {
    emptyHint: 'What the town hall publishes will show here.',
    gone: 'This notice has expired or was removed',
    map: '{{name}}: map',
    openLink: 'Open the website',
    write: 'Write to {{email}}',
  },
  fr: {
    emptyHint: 'Les publications de la mairie s’afficheront ici.',
    gone: 'Cette annonce a expiré ou a été retirée',
    map: '{{name}} : carte',
    openLink: 'Ouvrir le site',
    write: 'Écrire à {{email}}',
  },
});
