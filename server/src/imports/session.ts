import { invalidField, Refusal } from '@belfry/core/api/refusal';
import type { Language, Localized } from '@belfry/core/i18n/language';
import type { ImportOptions, ImportReport } from '@belfry/core/imports/staffApi';
import { fold } from '@belfry/core/text/search';
import { formatsFor, type Formats } from '@belfry/core/time/formats';
import type { Context } from '../context';
import { ProblemList } from './problemList';
import type { OnProgress } from './runs';
import type { NewSpool } from './spool';

interface Asking {
  key: string;
  text: Localized;
  choices: readonly { value: string; label: string }[];
  /** The answer unless the clerk gives another. */
  suggested?: string;
}

export interface ImportContext extends Context {
  language: Language;
  onProgress?: OnProgress;
}

/** One run of an import: its context, the clerk's choices, and the report that it fills. */
export interface Session extends ImportContext {
  formats: Formats;
  options: ImportOptions;
  report: Omit<ImportReport, 'problems'>;
  problems: ProblemList;
  newSpool: NewSpool;
  /** The value of the clerk's choice. With one choice nobody is asked; with no answer yet, the run stops here. */
  ask(question: Asking): string;
  warn(line: number, text: Localized): void;
  leaveOut(line: number, text: Localized): void;
  /** Something to know about the file as a whole. */
  note(text: Localized): void;
}

/** The run cannot go on until the clerk answers a question or picks a column. A preview shows what is wanted. */
export class Undecided extends Refusal {
  constructor(
    text: Localized,
    readonly line = 1,
  ) {
    super(400, 'import_undecided', text);
  }
}

const CHOICES_NAMED = 12;

function ask({ options, report, language }: Session, { key, text, choices, suggested }: Asking): string {
  const given = options.answers[key];
  const chosen = choices.find(({ value, label }) => given === value || fold(given ?? '\0') === fold(label));
  const named = choices.slice(0, CHOICES_NAMED).map(({ label }) => label);
  const list = `(${key}: ${named.join(' | ')}${choices.length > named.length ? ' | …' : ''})`;
  const withChoices = { en: `${text.en} ${list}`, fr: `${text.fr} ${list}` };
  if (given !== undefined && !chosen) throw invalidField('answers', withChoices);
  if (choices.length <= 1) return choices[0]?.value ?? '';

  const answer = chosen?.value ?? suggested ?? null;
  if (!report.questions.some((asked) => asked.key === key))
    report.questions.push({ key, text: text[language], choices: [...choices], answer });
  if (answer === null) throw new Undecided(withChoices);
  return answer;
}

export function openSession(context: ImportContext, options: ImportOptions, newSpool: NewSpool): Session {
  const { language } = context;
  const counts = { created: 0, updated: 0, leftOut: 0 };
  const report: Session['report'] = {
    ...counts,
    samples: [],
    notes: [],
    questions: [],
    columns: [],
    fields: [],
  };
  const problems = new ProblemList();
  const session: Session = {
    ...context,
    formats: formatsFor(language, context.town.timeZone),
    options,
    report,
    problems,
    newSpool,
    ask: (question) => ask(session, question),
    warn: (line, text) => problems.add({ line, message: text[language], leftOut: false }),
    leaveOut(line, text) {
      report.leftOut += 1;
      problems.add({ line, message: text[language], leftOut: true });
      problems.confirm();
    },
    note: (text) => void report.notes.push(text[language]),
  };
  return session;
}

export function finalReport({ report, problems, note, formats }: Session): ImportReport {
  problems.confirm();
  const first = problems.first();
  if (problems.count > first.length) {
    const [listed, all] = [first.length, problems.count].map(formats.number);
    note({
      en: `Only the first ${listed} of ${all} problems are listed.`,
      fr: `Seuls les ${listed} premiers problèmes sur ${all} sont listés.`,
    });
  }
  return { ...report, problems: first };
}
