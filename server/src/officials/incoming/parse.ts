import { compile } from 'html-to-text';
import type { ParsedMail } from 'mailparser';
import { tokensIn } from '../letters/tokens';

/** Those that a mail server adds come first: they name the envelope's recipient. */
export const RECIPIENT_HEADERS = ['x-original-to', 'delivered-to', 'envelope-to', 'to', 'cc'];

export const parseMail = async (raw: Buffer): Promise<ParsedMail> =>
  (await import('mailparser')).simpleParser(raw, {
    keepDeliveryStatus: true,
    keepCidLinks: true,
    skipTextToHtml: true,
    skipTextLinks: true,
  });

/** Reads no further than the headers, so that a mail whose body cannot be parsed is stored all the same. */
export function parseHeaders(raw: Buffer): Promise<ParsedMail> {
  const ends = ['\n\r\n', '\n\n'].map((blankLine) => raw.indexOf(blankLine)).filter((index) => index >= 0);
  return parseMail(raw.subarray(0, Math.min(raw.length, ...ends) + 1));
}

/** For a parse's `catch`. mailparser refuses too many headers or parts, and would do so at every try. */
export function unlessPastLimits(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'EMAXLEN') throw error;
}

export const headerOf = ({ headerLines }: ParsedMail, name: string): string =>
  headerLines
    .filter(({ key }) => key === name)
    .map(({ line }) => line.slice(line.indexOf(':') + 1).trim())
    .join(' ');

export const replyTokensOf = (mail: ParsedMail): string[] =>
  RECIPIENT_HEADERS.flatMap((name) => tokensIn(headerOf(mail, name)));

/** Without what PostgreSQL cannot store. */
export const storable = (text: string): string => text.replace(/\0|\p{Surrogate}/gu, '');

export const senderOf = (mail: ParsedMail): string =>
  storable(mail.from?.value[0]?.address ?? '').toLowerCase();

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 500 },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    { selector: 'td', format: 'block' },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'th'].map((selector) => ({ selector, format: 'paragraph' })),
  ],
});

/** A mail's text, quotes included, without the marks that stand for its pictures. */
export function textOf(mail: ParsedMail): string {
  const [text, html] = [mail.text ?? '', mail.html || ''];
  // mailparser's own conversion wraps lines and writes headings in capitals.
  const isHtmlOnly = /^text\/html/i.test(headerOf(mail, 'content-type')) || !text.trim();
  // Samsung's and Yahoo's text part drops links and runs lines together, so that our quote is not known again.
  const hasLostOurLink = tokensIn(text).length === 0 && tokensIn(html).length > 0;
  // Roundcube's lists the links below the quote, where ours would have every reply held.
  const hasFootnotes = html !== '' && /^Links:\s+-+\s+\[1\] /m.test(text);
  return storable(isHtmlOnly || hasLostOurLink || hasFootnotes ? htmlToText(html) : text)
    .replace(/\r\n?/g, '\n')
    .replace(/\u00A0/g, ' ')
    .replace(/\[cid:[^\]\n]{1,200}\]|[\uFFFC\uFEFF]/g, '');
}
