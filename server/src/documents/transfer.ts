import type { DocumentInput } from '@belfry/core/documents/api';
import { dayLabels, lastDayLabel, shelfOf, type DocumentsKey } from '@belfry/core/documents/shelves';
import { datedDocument } from '@belfry/core/documents/staffApi';
import { fold } from '@belfry/core/text/search';
import type { Day } from '@belfry/core/time/days';
import type { Db } from '../db/database';
import { csvExporter, type Exporter } from '../imports/exporter';
import type { Importer } from '../imports/importer';
import { indexesByKey } from '../imports/keyIndex';
import { mapped, type List } from '../imports/spool';
import { column, required, type Columns } from '../imports/table/columns';
import { tableImporter } from '../imports/table/tableImporter';
import { upsertById } from '../imports/upsert';
import { allDocuments } from './queries';

type Field = 'title' | 'day' | 'lastDay' | 'kind' | 'reference' | 'link';

/** DELIB_OBJET and the like are France's open-data standard. A feature has only the columns that its shelf uses. */
function columnsOf(feature: DocumentsKey): Columns<Field> {
  const { datedBy, kinds } = shelfOf(feature);
  const day = dayLabels[datedBy];
  return {
    title: required(
      column(
        'Title',
        'Titre',
        'titre, delib objet, objet, intitulé, libellé, subject, nom, name, objet*, titre*, intitulé*',
      ),
    ),
    day: required(
      column(
        day.en,
        day.fr,
        'delib date, date séance, date conseil, meeting date, date, date début, début, du, from, séance, parution, mois, date*, *date',
      ),
    ),
    ...(datedBy === 'display' && {
      lastDay: column(
        lastDayLabel.en,
        lastDayLabel.fr,
        'date fin, fin, au, jusqu’au, until, to, end date, date fin*, *retrait, fin affichage',
      ),
    }),
    ...(kinds && { kind: column('Kind', 'Type', 'type document, type acte, nature acte, nature') }),
    reference: column(
      'Reference',
      'Référence',
      'delib id, référence, numéro, n°, number, id, num* délib*, n° délib*, num* acte',
    ),
    link: column('Link', 'Lien', 'delib url, url, pdf, url*, lien*, *url'),
  } as Columns<Field>;
}

const headingOf = ({ day, title }: DocumentInput): string => day + fold(title);

/** The days on which the file lists a stored document again. */
async function relistedDays(db: Db, feature: DocumentsKey, listed: List<DocumentInput>): Promise<Set<Day>> {
  const [headings, days] = [await indexesByKey(listed, headingOf), new Set<Day>()];
  for await (const stored of allDocuments(db, feature))
    if (headings.has(headingOf(stored))) days.add(stored.day);
  return days;
}

export function importerOf(feature: DocumentsKey): Importer {
  const kinds = Object.entries(shelfOf(feature).kinds ?? {});
  const kindWords = Object.fromEntries(kinds.map(([kind, { en, fr }]) => [kind, [en, fr]]));
  return tableImporter({
    feature,
    columns: columnsOf(feature),
    read(row) {
      const document = row.valid(datedDocument, {
        title: row.text('title'),
        day: shelfOf(feature).datedBy === 'issue' ? row.dayOrMonth('day') : row.day('day'),
        lastDay: row.has('lastDay') ? row.day('lastDay') : null,
        kind: row.has('kind') ? row.choice('kind', kindWords) : null,
        reference: row.text('reference'),
        link: row.webAddress('link'),
      });
      return { relisted: false, ...document };
    },
    async combine(documents, session) {
      const days = await session.db.transaction((db) => relistedDays(db, feature, documents));
      return mapped(documents, (document) => Object.assign(document, { relisted: days.has(document.day) }));
    },
    async *stored({ db }) {
      for await (const stored of allDocuments(db, feature)) yield Object.assign(stored, { relisted: true });
    },
    identities: [
      ({ day, title, reference }) => [day, title, reference],
      ({ day, title, reference }) => (reference ? [day.slice(0, 4), title, reference] : null),
      // Councils give one reference to several decisions. Only in a file that lists a stored day again
      // does another title under a known reference mean a correction.
      ({ day, reference, relisted }) => (reference && relisted ? [day, reference] : null),
    ],
    describe: ({ day, title }, { formats }) => `${formats.day(day)} · ${title}`,
    save: ({ db }, documents) =>
      upsertById(
        db,
        'documents',
        ['feature', 'title', 'kind', 'reference', 'day', 'lastDay', 'link'],
        documents.map(({ kind, lastDay, ...document }) => ({
          feature,
          ...document,
          kind: kind ?? kinds.at(-1)?.[0],
          // The file may have moved the first day past the last one that was stored.
          lastDay: lastDay !== null && lastDay >= document.day ? lastDay : null,
        })),
      ),
  });
}

export const exporterOf = (feature: DocumentsKey): Exporter =>
  csvExporter({
    feature,
    columns: { ...columnsOf(feature), pdf: column('Uploaded file', 'Fichier déposé') },
    items: ({ db }) => allDocuments(db, feature),
    cells: (document, { language, settings }) => ({
      kind: document.kind && shelfOf(feature).kinds?.[document.kind]?.[language],
      pdf: document.fileUrl && settings.PUBLIC_URL + document.fileUrl,
    }),
  });
