import { createSmtpMailer } from '@belfry/server/mail/mailer';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { launch } from '../launch';
import { testLogins } from '../logins';
import { createFakeProcessor } from '../payments/fakeProcessor';
import { webhookUrlOf } from '../payments/webhookUrl';
import { createFakeRelay } from '../push/fakeRelay';
import { devSettings, forAnyOrigin } from '../server';
import { createStandIn } from './app';
import { inventContent } from './content';

await launch(async ({ server, web, mailbox }) => {
  const mailer = createSmtpMailer({ ...devSettings, SMTP_URL: mailbox.smtpUrl });
  const payments = createFakeProcessor(webhookUrlOf(server));
  const api = createStandIn({ content: inventContent(testLogins), sendMail: mailer.send, payments });
  const site = new Hono()
    .all('/api/*', (http) => api.fetch(http.req.raw))
    .route('/dev/payments', payments.routes)
    .route('/dev/push', createFakeRelay().routes)
    .route('/', web);
  server.on('request', getRequestListener(forAnyOrigin(site).fetch));
  return { pages: { Server: 'in memory, with the nine tiles and no staff console' } };
});
