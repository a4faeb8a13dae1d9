import { Hono } from 'hono';
import { html } from 'hono/html';
import type { CaughtMail, Mailbox } from './mailbox';

const withLinks = (text: string): unknown[] =>
  text
    .split(/(https?:\/\/\S+)/)
    .map((part, index) => (index % 2 ? html`<a href="${part}" target="_blank">${part}</a>` : part));

const article = (mail: CaughtMail): unknown =>
  html`<article>
    <h2>${mail.subject}</h2>
    <p class="meta">To ${mail.to} · from ${mail.from} · ${mail.receivedAt.toLocaleTimeString()}</p>
    <pre>${withLinks(mail.text)}</pre>
  </article>`;

/** The page that shows every mail sent, newest first. */
export const createMailboxPage = ({ mails }: Mailbox): Hono =>
  new Hono()
    .get('/mails.json', (http) => http.json(mails))
    .get('/', (http) =>
      http.html(
        html`<!doctype html>
          <html lang="en">
            <meta charset="utf-8" />
            <meta name="viewport" content="width=device-width" />
            <title>Belfry dev mailbox</title>
            <style>
              body {
                font:
                  16px/1.5 system-ui,
                  sans-serif;
                color: #0f172a;
                background: #fafafa;
                max-width: 760px;
                margin: auto;
                padding: 16px;
              }
              article {
                background: #fff;
                border: 1px solid #e2e8f0;
                border-radius: 16px;
                padding: 16px;
                margin: 12px 0;
              }
              h2 {
                font-size: 18px;
                margin: 0;
              }
              .meta {
                color: #475569;
                font-size: 14px;
                margin: 0;
              }
              pre {
                font: inherit;
                white-space: pre-wrap;
                overflow-wrap: anywhere;
              }
            </style>
            <h1>Dev mailbox</h1>
            <p>Every mail that Belfry sends ends here. <a href="/">Refresh</a></p>
            ${mails.length > 0 ? mails.toReversed().map(article) : html`<p>No mail yet.</p>`}
          </html>`,
      ),
    );
