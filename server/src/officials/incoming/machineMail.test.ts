import { expect, test } from 'vitest';
import { machineKindOf } from './machineMail';
import { parseMail } from './parse';

const SUBJECT = 'Out of office hours, the bus is delayed';
const OURS = `[M-2027-0042] ${SUBJECT}`;
const DAEMON = 'MAILER-DAEMON@mx.example';

async function kindOf({ text = 'Hello', ...headers }) {
  const fields = Object.entries({ From: 'ines@council.example', Subject: `Re: ${OURS}`, ...headers });
  const raw = `${fields.map(([name, value]) => `${name}: ${value}\n`).join('')}\n${text}`;
  return machineKindOf(await parseMail(Buffer.from(raw)), SUBJECT);
}

const report = (type, fields) => ({
  'Content-Type': `multipart/report; report-type=${type}; boundary=b`,
  text: `--b\n\nA report.\n--b\nContent-Type: message/${type}\n\n${fields}\n--b--`,
});
const titled = (prefix) => ({ Subject: `${prefix} ${OURS}` });

test.each([
  { 'Auto-Submitted': 'auto-replied' },
  { Precedence: 'auto_reply' },
  { 'X-Autoreply': 'yes' },
  { 'Return-Path': '<>' },
  { ...titled('Respuesta automática:'), 'X-Auto-Response-Suppress': 'All' },
  { Subject: `Re: ${OURS} (Réponse automatique)` },
  { From: DAEMON, ...titled('Remis :') },
  { Subject: 'Absente du bureau jusqu’au 18' },
  ...[
    'Automatic reply:',
    'Out of Office Re:',
    'Réponse automatique :',
    'Absence Re:',
    'Automatische Antwort:',
    'Abwesenheitsnotiz:',
    'Auto:',
    'Absence du bureau Re:',
    'En congés :',
  ].map(titled),
  ...[
    'Read:',
    'Not read:',
    'Lu :',
    'Gelesen:',
    'Accusé de réception :',
    'Return Receipt (displayed) -',
    'Accusé de réception (affiché) -',
  ].map(titled),
  report('disposition-notification', 'Disposition: manual-action/MDN-sent-manually; displayed'),
  report('delivery-status', 'Action: delivered'),
])('an out-of-office mail or a receipt is automatic: %j', async (mail) => {
  expect(await kindOf(mail)).toBe('automatic');
});

test.each([
  report('delivery-status', 'Action: failed\nStatus: 4.4.7'),
  { From: DAEMON, Subject: 'failure notice', text: 'After long delays, this is a permanent error.' },
  { From: DAEMON, Subject: 'Undelivered Mail', text: `No such user.\n\nSubject: ${OURS}` },
  { From: 'Mail System <system@mx.example>', 'X-Failed-Recipients': 'ines@council.example' },
  ...['Undeliverable:', 'Non remis :', 'Unzustellbar:'].map(titled),
])('a failure is a bounce, with or without a report: %j', async (mail) => {
  expect(await kindOf(mail)).toBe('bounce');
});

test.each([
  report('delivery-status', 'Action: delayed\nStatus: 4.4.1'),
  { From: DAEMON, Subject: 'Warning: message 1abc delayed 24 hours' },
  {
    From: DAEMON,
    Subject: 'Delivery Status Notification (Delay)',
    text: 'You will be told if it fails permanently.',
  },
  {
    From: DAEMON,
    Subject: 'Returned mail',
    text: 'THIS IS A WARNING MESSAGE ONLY. Will keep trying for 5 days.',
  },
  titled('Remise différée :'),
])('a delay is not a bounce: %j', async (mail) => {
  expect(await kindOf(mail)).toBe('delay');
});

test.each([
  {},
  { 'Auto-Submitted': 'no' },
  { 'X-Auto-Response-Suppress': 'All' },
  { ...titled('[EXTERNE] RE:'), 'X-Auto-Response-Suppress': 'All' },
  { Subject: 'Absence de trottoir rue des Tanneurs' },
  { Subject: 'Lu et approuvé' },
  { text: 'Je suis absente lundi, mais je passerai mardi. Your letter was undeliverable.' },
])("a person's reply is none of these, whatever it is about: %j", async (mail) => {
  expect(await kindOf(mail)).toBeUndefined();
});
