import { defineStrings } from '@/services/i18n';

export const documentsEditorStrings = defineStrings('documentsEditor', {
  en: {
    add: 'Add a document',
    cover: 'Cover',
    emptyHint: 'Add a PDF or a link, or import a spreadsheet with a title and a date on each row.',
    ended: 'Taken down',
    kind: 'Kind',
    link: 'Or a link',
    linkHint: 'For a document that is already online. Residents get the PDF when there is one.',
    noFile: 'No PDF or link',
    pdf: 'PDF',
    pdfHint: 'Up to {{size}} MB.',
    reference: 'Reference',
    scheduled: 'Scheduled',
    title: 'Title',
  },
  fr: {
    add: 'Ajouter un document',
    cover: 'Couverture',
    emptyHint: 'Ajoutez un PDF ou un lien, ou importez un tableau avec un titre et une date par ligne.',
    ended: 'Retiré',
    kind: 'Type',
    link: 'Ou un lien',
    linkHint: 'Pour un document déjà en ligne. S’il y a un PDF, c’est lui que les habitants reçoivent.',
    noFile: 'Ni PDF ni lien',
    pdf: 'PDF',
    pdfHint: '{{size}} Mo au plus.',
    reference: 'Référence',
    scheduled: 'Programmé',
    title: 'Titre',
  },
});
