import type { Runtime } from '../context';

/** One subcommand of `npm run admin`. It throws an OperatorError for what its user can mend. */
export interface AdminCommand {
  name: string;
  /** Its arguments, as the usage line shows them. */
  usage: string;
  /** Gives the text to print. */
  run(runtime: Runtime, args: readonly string[]): Promise<string>;
}
