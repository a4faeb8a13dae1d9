import { html } from 'hono/html';
import type { Mail } from './mailer';

/** A paragraph, someone's own words, a button, or a code to copy. */
export type MailBlock = string | { quote: string } | { link: string; label: string } | { code: string };

function asText(block: MailBlock): string {
  if (typeof block === 'string') return block;
  if ('link' in block) return `${block.label}\n${block.link}`;
  return 'quote' in block ? block.quote : block.code;
}

const withBreaks = (text: string): unknown =>
  text.split('\n').map((line, index) => html`${index ? html`<br />` : ''}${line}`);

const BUTTON =
  'display:inline-block;padding:12px 20px;border-radius:24px;background:#0B6FB8;color:#fff;text-decoration:none';
const QUOTE = 'padding:12px 16px;border-radius:12px;background:#F1F5F9';

function asHtml(block: MailBlock): unknown {
  if (typeof block === 'string') return html`<p>${withBreaks(block)}</p>`;
  if ('link' in block) return html`<p><a href="${block.link}" style="${BUTTON}">${block.label}</a></p>`;
  if ('quote' in block) return html`<p style="${QUOTE}">${withBreaks(block.quote)}</p>`;
  return html`<p style="font-size:28px;font-weight:bold;letter-spacing:4px">${block.code}</p>`;
}

/** A mail's text and HTML from the same blocks. Everything in them is escaped. */
export function composeMail(to: string, subject: string, blocks: readonly MailBlock[]): Mail {
  const page = html`<div style="font:16px/1.5 sans-serif;color:#0F172A;max-width:600px">
    ${blocks.map(asHtml)}
  </div>`;
  return {
    to,
    subject: subject.replace(/\s+/g, ' '),
    text: blocks.map(asText).join('\n\n'),
    html: String(page),
  };
}
