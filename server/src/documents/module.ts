import { invalidField } from '@belfry/core/api/refusal';
import { listDocuments, listDocumentYears, type DocumentInput } from '@belfry/core/documents/api';
import { documentsKeys, shelfOf, type DocumentsKey } from '@belfry/core/documents/shelves';
import { staffDocuments } from '@belfry/core/documents/staffApi';
import { todayIn } from '@belfry/core/time/days';
import { engineReadiness } from '../config/readiness';
import { resourceRoutes } from '../http/resource';
import { route } from '../http/route';
import type { ServerModule } from '../module';
import {
  deleteDocument,
  findDocument,
  insertDocument,
  selectDocuments,
  selectShown,
  selectYears,
  updateDocument,
} from './queries';
import { exporterOf, importerOf } from './transfer';

const cached = { cachedFrom: ['documents'] };

function withKnownKind(feature: DocumentsKey, input: DocumentInput): DocumentInput {
  if (input.kind === null || Object.hasOwn(shelfOf(feature).kinds ?? {}, input.kind)) return input;
  throw invalidField('kind', {
    en: 'This list has no such kind.',
    fr: 'Cette liste n’a pas ce type de document.',
  });
}

export const documentsModule: ServerModule = {
  routes: [
    route(
      listDocuments,
      (call) => selectShown(call.db, call.params.feature, todayIn(call), call.query),
      cached,
    ),
    route(listDocumentYears, (call) => selectYears(call.db, call.params.feature, todayIn(call)), cached),
    ...resourceRoutes(staffDocuments, {
      list: ({ db, params, query }) => selectDocuments(db, params.feature, query),
      find: ({ db, params }) => findDocument(db, params),
      create: ({ db, params, body }) =>
        insertDocument(db, params.feature, withKnownKind(params.feature, body)),
      update: ({ db, params, body }) => updateDocument(db, params, withKnownKind(params.feature, body)),
      remove: ({ db, params }) => deleteDocument(db, params),
    }),
  ],
  importers: documentsKeys.map(importerOf),
  exporters: documentsKeys.map(exporterOf),
  readiness: ({ db }) => engineReadiness(db, 'documents', documentsKeys),
};
