import { staffResource } from '../api/resource';
import { says } from '../validation/fields';
import { documentFields, documentsScope, townDocument } from './api';

/** Enough for an import: a register of decisions often has no links. */
export const datedDocument = documentFields.refine(
  ({ day, lastDay }) => lastDay === null || lastDay >= day,
  says(
    { en: 'This cannot be before the first day.', fr: 'Cette date ne peut pas précéder le début.' },
    'lastDay',
  ),
);

export const staffDocuments = staffResource({
  path: '/staff/documents/{feature}',
  feature: '{feature}',
  scope: documentsScope,
  plural: 'documents',
  input: datedDocument.refine(
    ({ fileUrl, link }) => fileUrl !== null || link !== null,
    says({ en: 'Choose a PDF, or give a link.', fr: 'Choisissez un PDF, ou indiquez un lien.' }, 'link'),
  ),
  item: townDocument,
});
