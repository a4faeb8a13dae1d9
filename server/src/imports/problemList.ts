import type { ImportReport } from '@belfry/core/imports/staffApi';

type Problem = ImportReport['problems'][number];

const PROBLEMS_LISTED = 1000;

/** Counts a file's problems, and keeps those that come first in it. */
export class ProblemList {
  count = 0;
  private kept: Problem[] = [];
  private unconfirmed: Problem[] = [];
  private latest = { line: 0, messages: new Set<string>() };

  add(problem: Problem): void {
    this.unconfirmed.push(problem);
  }

  /** Takes back those added since the last `confirm`. */
  retract(): void {
    this.unconfirmed = [];
  }

  confirm(): void {
    for (const problem of this.unconfirmed.splice(0)) {
      if (problem.line !== this.latest.line) this.latest = { line: problem.line, messages: new Set() };
      // A repeating event has the same problem at every occurrence.
      if (this.latest.messages.has(problem.message)) continue;
      this.latest.messages.add(problem.message);
      this.count += 1;
      if (this.kept.push(problem) > 2 * PROBLEMS_LISTED) this.kept = this.first();
    }
  }

  /** Of those confirmed, in the file's order. */
  first(): Problem[] {
    return this.kept.toSorted((one, other) => one.line - other.line).slice(0, PROBLEMS_LISTED);
  }
}
