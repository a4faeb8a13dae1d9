/** Controls by role and name. Screens below the open one are hidden, so these never find theirs. */
export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

export const textbox = (page, name) => page.getByRole('textbox', { name });

/** Text on the open screen. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

export const heading = (page, name) => page.getByRole('heading', { name });
