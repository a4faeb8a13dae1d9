import { createContext } from 'react';

/** The error or hint below a field, for the box inside it, which a screen reader reads with it. */
export const FieldNote = createContext<{ id?: string; text?: string; invalid?: boolean }>({});
