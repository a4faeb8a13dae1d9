import { stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { MEGABYTE } from '@belfry/core/files/api';
import { IMPORT_MAX_BYTES, type ImportOptions, type ImportReport } from '@belfry/core/imports/staffApi';
import type { AdminCommand } from '../admin/command';
import { openContext } from '../context';
import { startOf } from '../files/temporary';
import { OperatorError } from '../settings';
import { runImport } from './runImport';
import { Undecided } from './session';

const USAGE = 'FEATURE FILE [--dry-run] [--answer QUESTION=CHOICE] [--column FIELD=COLUMN]';
const HOW_TO = `Usage: npm run admin -- import ${USAGE}`;

function readPairs(pairs: string[] = []): Record<string, string> {
  return Object.fromEntries(
    pairs.map((pair) => {
      const [, name, value = ''] = /^([^=]+)=(.*)$/.exec(pair) ?? [];
      if (!name) throw new Error(`“${pair}” has no equals sign.`);
      return [name, value];
    }),
  );
}

function readArguments(args: readonly string[]): { feature: string; path: string; options: ImportOptions } {
  try {
    const pairs = { type: 'string', multiple: true } as const;
    const { values, positionals } = parseArgs({
      args: [...args],
      allowPositionals: true,
      options: { 'dry-run': { type: 'boolean', default: false }, answer: pairs, column: pairs },
    });
    const [feature, path, extra] = positionals;
    if (!feature || !path || extra) throw new Error('import takes one feature and one file.');
    const options = {
      dryRun: values['dry-run'],
      answers: readPairs(values.answer),
      columns: readPairs(values.column),
    };
    return { feature, path, options };
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\n${HOW_TO}`);
  }
}

async function readablePath(given: string): Promise<string> {
  // npm runs a script in the project's root, and tells in INIT_CWD where the operator was.
  const path = resolve(process.env.INIT_CWD ?? '', given);
  const unreadable = ({ code }: NodeJS.ErrnoException): never => {
    throw new OperatorError(
      code === 'ENOENT' ? `There is no file at ${path}.` : `${path} cannot be read (${code}).`,
    );
  };
  if ((await stat(path).catch(unreadable)).size > IMPORT_MAX_BYTES)
    throw new OperatorError(`${path} is too large. The limit is ${IMPORT_MAX_BYTES / MEGABYTE} MB.`);
  await startOf(path).catch(unreadable);
  return path;
}

function describe(report: ImportReport, dryRun: boolean): string {
  const { created, updated, leftOut, fields, columns, questions, problems, notes } = report;
  const undecided = questions.some(({ answer }) => answer === null);
  return [
    ...fields.flatMap(({ key, column }) =>
      column ? `${key} is read from “${columns[column - 1]?.name}”` : [],
    ),
    ...questions.flatMap(({ key, text, answer }) => (answer === null ? [] : `${text} ${key}=${answer}`)),
    ...problems.map(
      (problem) => `Line ${problem.line}${problem.leftOut ? ', left out' : ''}: ${problem.message}`,
    ),
    ...notes,
    undecided ? HOW_TO : `${created} created, ${updated} updated, ${leftOut} left out.`,
    ...(dryRun ? ['This was a dry run: nothing was saved.'] : []),
  ].join('\n');
}

export const importCommand: AdminCommand = {
  name: 'import',
  usage: USAGE,
  async run(runtime, args) {
    const { feature, path, options } = readArguments(args);
    const context = { ...(await openContext(runtime)), language: 'en' } as const;
    try {
      return describe(await runImport(context, feature, await readablePath(path), options), options.dryRun);
    } catch (error) {
      throw error instanceof Undecided ? new OperatorError(`${error.message}\n${HOW_TO}`) : error;
    }
  },
};
