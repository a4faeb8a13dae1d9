import { documentsKeys } from '@belfry/core/documents/shelves';
import type { StaffSection } from '@/components/staff/section';
import { DocumentsEditor } from './DocumentsEditor';

export const documentsSections: StaffSection[] = documentsKeys.map((key) => ({
  key,
  group: 'publish',
  feature: key,
  Screen: DocumentsEditor,
}));
