import { randomBytes } from 'node:crypto';

// A token is a "k" and 128 bits in hex. It survives a mail server that changes an address's case,
// fits an address's local part, and can be picked out of any text.
const TOKEN = /k[\da-f]{32}/g;

export const tokenFrom = (hex: string): string => `k${hex.slice(0, 32)}`;

export const newLinkToken = (): string => tokenFrom(randomBytes(16).toString('hex'));

/** Link scanners wrap a link in one of theirs, and each wrapping encodes it once more. */
const decoded = (text: string): string =>
  text.replace(/%(?:25)*([\da-f]{2})/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

/** Joins a token that a mail program broke across two lines. */
export const withTokensJoined = (text: string): string =>
  text.replace(/(k[\da-f]{0,31}) ?\n[> ]*([\da-f]{1,32})\b/gi, (broken, start: string, end: string) =>
    start.length + end.length === 33 ? start + end : broken,
  );

/** All that has the shape of a token, even URL-encoded. */
export const tokensIn = (text: string): string[] =>
  decoded(withTokensJoined(text)).toLowerCase().match(TOKEN) ?? [];

/** Replaces each link or address that holds a token. */
export const replaceTokens = (text: string, replacement: string): string =>
  withTokensJoined(text).replace(/[^\s<>[\]()"]+/g, (word) =>
    tokensIn(word).length > 0 ? replacement : word,
  );

/** A text without its links and its confirmation code: all that is kept of a letter, and compared with a reply. */
export const withoutSecrets = (text: string): string =>
  replaceTokens(text, '').replace(/^[>* ]*\d{6}[* ]*$/gm, '000000');
