import { BlockedSendersScreen } from './BlockedSendersScreen';
import { FiguresScreen } from './FiguresScreen';
import { HeldMailScreen } from './HeldMailScreen';
import { SavedAnswersEditor } from './SavedAnswersEditor';

/** The pages beside the inbox, each at /staff/messages/<key>. */
export const tools = [
  { key: 'figures', icon: 'stats-chart-outline', Screen: FiguresScreen },
  { key: 'saved', icon: 'bookmark-outline', Screen: SavedAnswersEditor },
  { key: 'held', icon: 'mail-unread-outline', Screen: HeldMailScreen },
  { key: 'blocked', icon: 'ban-outline', Screen: BlockedSendersScreen },
] as const;
