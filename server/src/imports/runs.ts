import type { ImportProgress } from '@belfry/core/imports/staffApi';

export type OnProgress = (progress: ImportProgress) => void;

const progressByRun = new Map<string | undefined, ImportProgress>();
let latest: Promise<unknown> = Promise.resolve();

/** Null unless this process is working on that run. */
export const progressOf = (run: string): ImportProgress | null => progressByRun.get(run) ?? null;

/** One file is in memory at a time, however fast a clerk asks for previews. */
export function queueRun<Result>(
  run: string | undefined,
  work: (onProgress: OnProgress) => Promise<Result>,
): Promise<Result> {
  const result = latest
    .then(() => work((progress) => progressByRun.set(run, progress)))
    .finally(() => progressByRun.delete(run));
  latest = Promise.allSettled([result]);
  return result;
}
