/** The column behind a row's key: replyEmail is reply_email. */
export const columnOf = (key: string): string =>
  key.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
