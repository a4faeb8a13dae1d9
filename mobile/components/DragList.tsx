import type { ReactNode } from 'react';
import type { IconName } from './Icon';
import { onDemand } from './onDemand';

export interface DragItem {
  key: string;
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  dimmed?: boolean;
  /** A control after the arrows. */
  trailing?: ReactNode;
}

export interface DragListProps {
  items: readonly DragItem[];
  /** Gets every key in the new order, which `items` must follow at once, without waiting for a server. */
  onReorder(keys: string[]): void;
  /** A sentence above the list. */
  hint?: string;
}

/**
 * A list to put in order, by dragging or with Move up and Move down. It fills a `Screen` with `scroll={false}`.
 * This is the one way to gesture-handler and Reanimated, which must stay out of the first screen.
 */
export const DragList = onDemand(async () => (await import('./drag/DraggableRows')).DraggableRows);
