import type { Runtime } from '@belfry/server/context';
import { Hono } from 'hono';
import { html } from 'hono/html';
import type { CaughtMail, Mailbox } from './mailbox';
import { deliver, replyTo } from './reply';

const withLinks = (text: string): unknown[] =>
  text
    .split(/(https?:\/\/\S+)/)
    .map((part, index) => (index % 2 ? html`<a href="${part}" target="_blank">${part}</a>` : part));

const replyForm = (index: number): unknown =>
  html`<details>
    <summary role="button">Reply</summary>
    <form method="post" action="/mails/${index}/replies">
      <label>Your reply <textarea name="text" rows="5" required></textarea></label>
      <button>Send reply</button>
    </form>
  </details>`;

const article = (mail: CaughtMail, index: number): unknown =>
  html`<article>
    <h2>${mail.subject}</h2>
    <p class="meta">To ${mail.to} · from ${mail.from} · ${mail.receivedAt.toLocaleTimeString()}</p>
    <pre>${withLinks(mail.text)}</pre>
    ${mail.replyTo && replyForm(index)}
  </article>`;

/** The page that shows every mail sent, newest first, and lets anyone reply as its recipient. */
export const createMailboxPage = ({ mails }: Mailbox, runtime?: Runtime): Hono =>
  new Hono()
    .get('/mails.json', (http) => http.json(mails))
    .post('/mails/:index/replies', async (http) => {
      const mail = mails[Number(http.req.param('index'))];
      if (!mail || !runtime) return http.notFound();
      const { text = '' } = await http.req.parseBody();
      return http.redirect(`/?outcome=${await deliver(runtime, await replyTo(mail, String(text)))}`, 303);
    })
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
              summary,
              button {
                display: inline-block;
                padding: 10px 20px;
                border: 0;
                border-radius: 24px;
                background: #0b6fb8;
                color: #fff;
                font: inherit;
                cursor: pointer;
              }
              label,
              textarea {
                display: block;
                box-sizing: border-box;
                width: 100%;
                margin: 8px 0;
                font: inherit;
              }
            </style>
            <h1>Dev mailbox</h1>
            <p>Every mail that Belfry sends ends here. <a href="/">Refresh</a></p>
            ${http.req.query('outcome') && html`<p role="status">Reply sent. Outcome: ${http.req.query('outcome')}</p>`}
            ${mails.length > 0 ? mails.map(article).reverse() : html`<p>No mail yet.</p>`}
          </html>`,
      ),
    );
