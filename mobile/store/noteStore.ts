import type { Note } from '@belfry/core/notifications/api';
import { create } from 'zustand';

/** The latest notification, which a browser shows at the top of the page until it is opened or dismissed. */
export const useNoteInPage = create<{ note: Note | null }>(() => ({ note: null }));
