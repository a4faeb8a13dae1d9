import { replaceTokens } from '../letters/tokens';

const MASK = '[…]';

/** Matches an address as typed or as a link encodes it. */
function patternOf(address: string): RegExp {
  const spelled = address.replace(/[^\p{L}\p{N}]/gu, (sign) => {
    const code = sign.charCodeAt(0).toString(16);
    return `(?:\\u${code.padStart(4, '0')}|%(?:25)*${code})`;
  });
  return new RegExp(`(?:mailto:)?${spelled}`, 'gi');
}

/** Hides an official's addresses, and whatever holds one of our tokens, in what someone else will read. */
export const maskPrivate = (text: string, addresses: readonly string[]): string =>
  addresses
    .filter(Boolean)
    .reduce((masked, address) => masked.replace(patternOf(address), MASK), replaceTokens(text, MASK))
    // Mail programs write a linked address twice: "name@town <mailto:name@town>".
    .replace(/\[…\] ?[<[(]\[…\][>\])]/g, MASK);
