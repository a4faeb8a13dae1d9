/** At most `most` characters, the ellipsis included. An emoji is never cut in two. */
export const clipped = (text: string, most: number): string =>
  text.length <= most ? text : `${text.slice(0, most - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;

/** The start of a text, on one line, cut between words where it can be. */
export function excerpt(text: string, most: number): string {
  const line = text.replace(/\s+/g, ' ');
  return line.length <= most ? line : clipped(line, most).replace(/[.,;:]? \S{0,20}…$/, '…');
}
