import { Refusal } from '@belfry/core/api/refusal';
import type { ImportOptions, ImportReport } from '@belfry/core/imports/staffApi';
import type { Context } from '../context';
import type { ImportFile } from './files/openFile';
import { badFile } from './files/refusals';
import type { Importer } from './importer';
import { finalReport, openSession, Undecided, type ImportContext, type Session } from './session';
import { withSpools } from './spool';

function importersOf({ modules }: Context, feature: string): Importer[] {
  const all = modules.flatMap((module) => module.importers ?? []);
  const own = all.filter((importer) => importer.feature === feature);
  if (own.length > 0) return own;
  const known = [...new Set(all.map((importer) => importer.feature))].join(', ');
  throw new Refusal(404, 'no_import', {
    en: `There is no import for “${feature}”. These have one: ${known}.`,
    fr: `Il n’y a pas d’import pour « ${feature} ». Il en existe pour : ${known}.`,
  });
}

const wrongFormat = {
  table: { en: 'Choose an iCalendar file (.ics).', fr: 'Choisissez un fichier iCalendar (.ics).' },
  calendar: {
    en: 'This is a calendar. Choose a spreadsheet (CSV or XLSX).',
    fr: 'Ce fichier est un calendrier. Choisissez un tableau (CSV ou XLSX).',
  },
};

async function askKind(importers: Importer[], file: ImportFile, session: Session): Promise<string> {
  const fits = await Promise.all(importers.map(async (importer) => importer.fit?.(file) ?? 0));
  const [best, asGood] = importers.filter((_, index) => fits[index] === Math.max(...fits));
  return session.ask({
    key: 'kind',
    text: { en: 'What does this file list?', fr: 'Que contient ce fichier ?' },
    choices: importers.flatMap(({ kind }) =>
      kind ? { value: kind.key, label: kind.label[session.language] } : [],
    ),
    suggested: asGood ? undefined : best?.kind?.key,
  });
}

async function chooseImporter(importers: Importer[], file: ImportFile, session: Session): Promise<Importer> {
  const format = file.calendar ? 'calendar' : 'table';
  const suited = importers.filter((importer) => importer.format === format);
  const kind = suited.length > 1 ? await askKind(suited, file, session) : suited[0]?.kind?.key;
  const chosen = suited.find((importer) => importer.kind?.key === kind);
  if (!chosen) throw badFile(wrongFormat[format]);
  return chosen;
}

/** The whole flow, for the console, the API and the command alike. */
export async function runImport(
  context: ImportContext,
  feature: string,
  path: string,
  { kind, answers, ...options }: ImportOptions,
): Promise<ImportReport> {
  const importers = importersOf(context, feature);
  // The file formats' libraries are loaded by the first import.
  const { openFile } = await import('./files/openFile');
  return withSpools(async (newSpool) => {
    const session = openSession(
      context,
      { ...options, answers: { ...(kind && { kind }), ...answers } },
      newSpool,
    );
    const file = await openFile(path, newSpool);
    try {
      const importer = await chooseImporter(importers, file, session);
      await importer.run(file, session);
    } catch (error) {
      if (!(error instanceof Undecided && options.dryRun)) throw error;
      session.warn(error.line, error.text);
    }
    return finalReport(session);
  });
}
