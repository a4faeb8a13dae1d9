import { Refusal } from '@belfry/core/api/refusal';
import type { ImportOptions, ImportReport } from '@belfry/core/imports/staffApi';
import type { Context } from '../context';
import { openFile, type ImportFile } from './files/openFile';
import { badFile } from './files/refusals';
import type { Importer } from './importer';
import { openSession, Undecided, type ImportContext, type Session } from './session';

const PROBLEMS_LISTED = 1000;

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

function askKind(importers: Importer[], file: ImportFile, session: Session): string {
  const fits = importers.map((importer) => importer.fit?.(file) ?? 0);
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

function chooseImporter(importers: Importer[], file: ImportFile, session: Session): Importer {
  const format = file.calendar === null ? 'table' : 'calendar';
  const suited = importers.filter((importer) => importer.format === format);
  const kind = suited.length > 1 ? askKind(suited, file, session) : suited[0]?.kind?.key;
  const chosen = suited.find((importer) => importer.kind?.key === kind);
  if (!chosen) throw badFile(wrongFormat[format]);
  return chosen;
}

/** In the file's order, and each once: a repeating event has the same problem at every occurrence. */
function listProblems({ report, note, formats }: Session): ImportReport['problems'] {
  const distinct = new Map(report.problems.map((problem) => [`${problem.line} ${problem.message}`, problem]));
  if (distinct.size > PROBLEMS_LISTED) {
    const [listed, all] = [PROBLEMS_LISTED, distinct.size].map(formats.number);
    note({
      en: `Only the first ${listed} of ${all} problems are listed.`,
      fr: `Seuls les ${listed} premiers problèmes sur ${all} sont listés.`,
    });
  }
  return [...distinct.values()].sort((a, b) => a.line - b.line).slice(0, PROBLEMS_LISTED);
}

/** The whole flow, for the console, the API and the command alike. */
export async function runImport(
  context: ImportContext,
  feature: string,
  bytes: Buffer,
  { kind, answers, ...options }: ImportOptions,
): Promise<ImportReport> {
  const importers = importersOf(context, feature);
  const session = openSession(context, {
    ...options,
    answers: { ...(kind && { kind }), ...answers },
  });
  const file = await openFile(bytes);
  try {
    await chooseImporter(importers, file, session).run(file, session);
  } catch (error) {
    if (!(error instanceof Undecided && options.dryRun)) throw error;
    session.warn(error.line, error.text);
  }
  return { ...session.report, problems: listProblems(session) };
}
