/** At most `most` characters, the ellipsis included. An emoji is never cut in two. */
export const clipped = (text: string, most: number): string =>
  text.length <= most ? text : `${text.slice(0, most - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;

/** The start of a text, on one line. */
export const excerpt = (text: string, most: number): string => clipped(text.replace(/\s+/g, ' '), most);
