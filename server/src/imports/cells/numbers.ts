export type DecimalMark = '.' | ',';

const compact = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[\s'’]/g, '')
    .replace('−', '-');

const SPELLINGS = {
  '.': /^[+-]?(?=\.?\d)(?:[1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.\d*)?(?:e[+-]?\d{1,2})?$/i,
  ',': /^[+-]?(?=,?\d)(?:[1-9]\d{0,2}(?:\.\d{3})+|\d*)(?:,\d*)?(?:e[+-]?\d{1,2})?$/i,
};

function readWith(mark: DecimalMark, digits: string): number | undefined {
  if (!SPELLINGS[mark].test(digits)) return undefined;
  return Number(digits.replaceAll(mark === '.' ? ',' : '.', '').replace(',', '.'));
}

/** A number in French or English spelling. Only `mark` can settle 1.234 or 1,234: without it they are unreadable. */
export function readNumber(text: string, mark?: DecimalMark): number | undefined {
  const digits = compact(text);
  const [byPoint, byComma] = [readWith('.', digits), readWith(',', digits)];
  if (byPoint === undefined || byComma === undefined || byPoint === byComma) return byPoint ?? byComma;
  return mark && readWith(mark, digits);
}

/** Without its unit: "1,90 m", "1m90", "€12.50", "120 places". */
export const withoutUnit = (text: string): string =>
  text
    .replace(/^(\d) ?m ?(?=\d\d$)/i, '$1,')
    .replace(/^(?:€|eur) ?| ?(?:€|eur|euros?|m|places?|spaces?)$/gi, '');

/** The decimal mark that a value shows, if it shows one. */
export function decimalMarkOf(text: string): DecimalMark | undefined {
  const digits = compact(withoutUnit(text));
  const marks = (['.', ','] as const).filter((mark) => SPELLINGS[mark].test(digits));
  return marks.length === 1 ? marks[0] : undefined;
}

/** In a count, 1.200 and 1,200 are both twelve hundred. */
export function readInteger(text: string): number | undefined {
  const number = readNumber(withoutUnit(text), text.includes('.') ? ',' : '.');
  return Number.isSafeInteger(number) ? number : undefined;
}

/** Euros, as cents. A fraction of a cent is not rounded away. */
export function readCents(text: string, mark?: DecimalMark): number | undefined {
  const euros = readNumber(withoutUnit(text.replace(/(?<=\d) ?€ ?(?=\d\d$)/, ',')), mark);
  if (euros === undefined) return undefined;
  const cents = Math.round(euros * 100);
  return Math.abs(euros * 100 - cents) < 1e-4 ? cents : undefined;
}
