import { onTestFinished, test as base } from 'vitest';
import { startTown, type TestTown, type TownOptions } from './town';

/** A town with options of its own, stopped when the test ends. */
export async function townFor(options: TownOptions): Promise<TestTown> {
  const town = await startTown(options);
  onTestFinished(() => town.stop());
  return town;
}

/** `test('…', async ({ town }) => …)` gets a new, set-up, empty town. */
export const test = base.extend<{ town: TestTown }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  town: async ({}, provide) => provide(await townFor({})),
});
