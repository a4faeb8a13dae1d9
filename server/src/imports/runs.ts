import type { ImportProgress } from '@belfry/core/imports/staffApi';
import pLimit from 'p-limit';

export type OnProgress = (progress: ImportProgress) => void;

const progressByRun = new Map<string | undefined, ImportProgress>();
const oneAtATime = pLimit(1);

/** Null unless this process is working on that run. */
export const progressOf = (run: string): ImportProgress | null => progressByRun.get(run) ?? null;

/** One file is read at a time, however fast a clerk asks for previews. */
export function queueRun<Result>(
  run: string | undefined,
  work: (onProgress: OnProgress) => Promise<Result>,
): Promise<Result> {
  return oneAtATime(() =>
    work((progress) => progressByRun.set(run, progress)).finally(() => progressByRun.delete(run)),
  );
}
