import type { Procedure } from '@belfry/core/procedures/api';
import { checklistOf, type ChecklistItem } from '@belfry/core/procedures/checklist';
import { savedStore } from '@/store/savedStore';

/** The ticked items of each procedure. They never leave the device. */
const useTicksStore = savedStore<Partial<Record<string, string[]>>>('procedureTicks', {});

export const useChecklist = ({ id, checklist }: Procedure): ChecklistItem[] =>
  checklistOf(
    checklist,
    useTicksStore((ticks) => ticks[id]),
  );

async function change(id: string, update: (ticks: string[]) => string[] | undefined): Promise<void> {
  await useTicksStore.loaded;
  useTicksStore.setState((ticks) => ({ [id]: update(ticks[id] ?? []) }));
}

export const setTicked = (id: string, text: string, ticked: boolean): Promise<void> =>
  change(id, (ticks) => (ticked ? [...ticks, text] : ticks.filter((tick) => tick !== text)));

export const untickAll = (id: string): Promise<void> => change(id, () => undefined);
