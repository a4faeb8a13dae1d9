export interface ChecklistItem {
  text: string;
  ticked: boolean;
}

/** The bullet or number in front of a line that was pasted from a document. */
const LIST_MARK = /^(?:[-–•*]|\d{1,2}[.)](?=\s))/;

/** A tick belongs to an item's words: it stays put when staff reorder the list, and goes when they change the item. */
export function checklistOf(checklist: string, ticks: readonly string[] = []): ChecklistItem[] {
  const lines = checklist.split('\n').map((line) => line.trim().replace(LIST_MARK, '').trim());
  return [...new Set(lines)].filter(Boolean).map((text) => ({ text, ticked: ticks.includes(text) }));
}
