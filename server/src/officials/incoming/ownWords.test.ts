import { quoted } from '@belfry/dev/mailbox/reply';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { composeMail } from '../../mail/compose';
import { withoutSecrets } from '../letters/tokens';
import { ownWordsOf } from './ownWords';
import { parseMail, textOf } from './parse';

const REPLY = `replies+k${'1a'.repeat(16)}@town.example`;
const LINK = `https://app.town.example/answer/k${'2b'.repeat(16)}`;
const ours = composeMail('ines@council.example', '[M-2027-0042] Le passage devant l’école des Tanneurs', [
  'Un habitant vous a écrit depuis l’application de la commune.',
  {
    quote:
      'Bonjour,\nDes voitures se garent sur le passage à 8 h 20, et les enfants traversent entre elles sans rien voir.\nUne barrière est-elle prévue ?\nOui ou non, merci de me le dire.\n\nCordialement,\ncamille@home.example',
  },
  { link: LINK, label: 'Ouvrir la conversation' },
  'Ce lien vous est réservé : ne transférez pas cet e-mail.',
]);
const sent = [{ subject: ours.subject, text: withoutSecrets(ours.text) }];
const wrapped = (text, width) => text.replace(new RegExp(`(?=.{${width + 1}})(.{1,${width}}) `, 'g'), '$1\n');

const OWN =
  'Bonjour,\n\nLe 12 janvier à 10:30, le préfet nous a répondu par écrit :\n> deux potelets suffisent\nDate : février.\n\nCordialement,\n--\nInès';
const GMAIL = `On Mon, Jan 4, 2027 at 8:41\u202FAM Town Hall <${REPLY}> wrote:`;

test.each([
  GMAIL,
  GMAIL.replace(' wrote', '\nwrote'),
  `Le lun. 4 janv. 2027 à 08:41, Mairie <\n${REPLY}> a\nécrit :`,
  `Am Mo., 4. Jan. 2027 um 08:41 Uhr schrieb Rathaus <\n${REPLY}>:`,
  'Rathaus <hall@town.example> schrieb am Mo., 4. Jan. 2027, 08:41:',
  '> Le 4 janv. 2027 à 08:41, Mairie de St. Aubin <hall@town.example> a écrit :\n>',
  '> On 4 Jan 2027, at 08:41, Town Hall <hall@town.example> wrote:\n>',
  'On 1/4/27 08:41, Town Hall wrote:',
  'Le 04/01/2027 à 08:41, Mairie a écrit :',
  'Am 04.01.27 um 08:41 schrieb Rathaus:',
  'On Monday, January 4, 2027, Town Hall <hall@town.example> wrote:',
  '---- On Mon, 04 Jan 2027 08:41:00 +0100 Town Hall <hall@town.example> wrote ----',
  `> Message du 04/01/27 08:41\n> De : "Mairie" <hall@town.example>\n> A : ines@council.example\n> Copie à :\n> Objet : ${ours.subject}\n>`,
  `-------- Forwarded Message --------\nSubject: \t${ours.subject}\nDate: \tMon, 04 Jan 2027 08:41\nFrom: \tTown Hall <hall@town.example>\nReply-To: \t${REPLY}\nTo: \tines@council.example\n`,
  `> envoyé : 4 janvier 2027 à 08:41\n> de : Mairie <hall@town.example>\n> à : ines@council.example\n> objet : ${ours.subject}\n>`,
  `----- Mail d'origine -----\nDe: Mairie <hall@town.example>\nÀ: ines@council.example\nObjet: ${ours.subject}`,
  '',
])('the quote goes, with its attribution: %s', (attribution) => {
  expect(ownWordsOf(`${OWN}\n\n${attribution}\n${quoted(ours.text)}`, sent)).toBe(OWN);
  expect(ownWordsOf(`${attribution}\n${quoted(ours.text)}\n${OWN}`, sent)).toBe(OWN);
});

test.each([
  `-----Original Message-----\nFrom: Town Hall <${REPLY}>\nSent: Monday, January 4, 2027 8:41 AM\nTo: ines@council.example\nSubject: ${ours.subject}`,
  `________________________________\nDe : Mairie <hall@town.example>\nEnvoyé : lundi 4 janvier 2027 08:41\nÀ : Inès Carvalho\n<ines@council.example>\nObjet : [EXTERNE] ${wrapped(ours.subject, 35)}`,
  `*Von:* Rathaus <hall@town.example>\n\n*Gesendet:* Montag, 4. Januar 2027 08:41\n\n*An:* Inès\n\n*Betreff:* ${ours.subject}`,
])("Outlook's unmarked quote goes, with its header block and its rewritten links: %s", (block) => {
  const body = wrapped(ours.text, 72)
    .replace(`\n${LINK}`, `<https://safe.example/?url=${encodeURIComponent(LINK)}&data=05>`)
    .replace('camille@home.example', '$&<mailto:$&>');
  expect(ownWordsOf(`${OWN}\n${block}\n\n${body}\n\nPS : merci.`, sent)).toBe(`${OWN}\n\nPS : merci.`);
});

test.each([
  'Voici ma réponse :',
  'Le service voirie nous a écrit :',
  'Le 3 janvier à 10:30, un riverain m’a écrit :',
  'Le 12 à 10:30 me convient.',
  'On 5 March at 9:00 we meet. This is what you asked:',
  'De : Inès, pour la commission',
  'Une barrière est-elle prévue ?',
  '👍',
])("a last line that only looks like ours stays the author's: %s", (line) => {
  expect(ownWordsOf(`${line}\n${quoted(ours.text)}`, sent)).toBe(line);
  expect(ownWordsOf(`${line}\n${GMAIL}\n${quoted(ours.text)}`, sent)).toBe(line);
  expect(ownWordsOf(`${line} ${GMAIL}\n${quoted(ours.text)}`, sent)).toBe(line);
  expect(ownWordsOf(`${line}\nTown Hall <hall@town.example> wrote:\n${quoted(ours.text)}`, sent)).toBe(line);
  expect(ownWordsOf(`${line}\n\nMairie a écrit :\n${quoted(ours.text)}`, sent)).toContain(line);
});

test('answers between the lines of a quote stay, marked or not', () => {
  for (const quote of [quoted(ours.text), ours.text]) {
    const reply = quote.replace('voir.\n', '$&Je l’ai constaté.\n').replace('prévue ?\n', '$&Oui\n');
    expect(ownWordsOf(reply, sent)).toBe('Je l’ai constaté.\n\nOui');
  }
});

test.each([
  ['prévue ?', '$& Oui, en mars.', 'Oui, en mars.'],
  ['prévue ?', '$&Oui.\nEn mars.', 'Oui.\nEn mars.'],
  ['Une barrière', 'Bonne question ! $&', 'Bonne question !'],
  ['8 h 20,', '$& [et à 16 h 30]', '[et à 16 h 30] et'],
  ['8 h 20,', '$& [le soir aussi]', '[le soir aussi]'],
  ['cet e-mail.', '$& C’est d’accord.', 'C’est d’accord.'],
])('of a quoted line that the author typed on, only their words are left: %s, %s', (where, edit, typed) => {
  for (const quote of [quoted(ours.text), quoted(wrapped(ours.text, 72)), ours.text])
    expect(ownWordsOf(`${GMAIL}\n${quote.replace(where, edit)}`, sent)).toBe(typed);
});

test('a quote cut down to the line that is answered goes, and a line that only shares words with ours stays', () => {
  expect(ownWordsOf('> Une barrière est-elle prévue ? Oui.', sent)).toBe('Oui.');
  for (const line of [
    'Bonjour Madame,',
    'Des voitures se garent partout.',
    '> Des voitures se garent ailleurs',
  ])
    for (const before of ['Bonjour,', 'Des voitures'])
      expect(ownWordsOf(ours.text.replace(before, `${line}\n$&`), sent)).toBe(line);
});

test('an answer that repeats the one in our receipt stays whole', () => {
  const again = 'Deux potelets seront posés devant l’école pendant les vacances.\nInès';
  const receipt = { subject: 'Reçu', text: `Votre réponse a été envoyée à l’habitant.\n\n${again}` };
  expect(ownWordsOf(`${again}\n\n${quoted(receipt.text)}`, [receipt])).toBe(again);
  expect(ownWordsOf(`> Votre réponse a été envoyée à l’habitant.\n${again}`, [receipt])).toBe(again);
});

test("however a quote is wrapped, and wherever the author writes in it, exactly the author's lines are left", () => {
  const insertions = fc.array(fc.tuple(fc.nat(), fc.lorem({ mode: 'sentences', maxCount: 1 })), {
    minLength: 1,
  });
  fc.assert(
    fc.property(fc.integer({ min: 30, max: 100 }), fc.boolean(), insertions, (width, marked, written) => {
      const quote = wrapped(ours.text, width);
      const lines = (marked ? quoted(quote) : quote).split('\n');
      for (const [place, sentence] of written)
        lines.splice(place % (lines.length + 1), 0, `Moi : ${sentence}`);
      const kept = ownWordsOf(lines.join('\n'), sent).split('\n');
      expect(kept.filter((line) => /\p{L}/u.test(line) && !line.includes(LINK))).toEqual(
        lines.filter((line) => line.startsWith('Moi')),
      );
    }),
  );
});

const ownWordsOfMail = async (type, body) =>
  ownWordsOf(
    textOf(await parseMail(Buffer.from(`Content-Type: ${type}; charset=utf-8\r\n\r\n${body}`))),
    sent,
  );

test.each([
  `<div class="gmail_quote"><div>On Mon, Jan 4, 2027 at 8:41 AM Town Hall &lt;<a href="mailto:${REPLY}">${REPLY}</a>&gt; wrote:<br></div><blockquote>${ours.html}</blockquote></div>`,
  `<blockquote type="cite">Le 4 janv. 2027 à 08:41, Mairie &lt;hall@town.example&gt; a écrit&nbsp;:<br><br></blockquote><blockquote type="cite">${ours.html}</blockquote>`,
  `<hr><div><b>From:</b> Town Hall &lt;${REPLY}&gt;<br><b>Sent:</b> 04 January 2027 08:41<br><b>To:</b> Inès<br><b>Subject:</b> ${ours.subject}<div>&nbsp;</div></div>${ours.html}`,
])('an HTML-only reply loses our quoted HTML (%#)', async (quote) => {
  const html = `<style>p{margin:0}</style><h2>Budget</h2><p>&lt; 2&nbsp;000&nbsp;&euro;, see <a href="https://town.example/plan">the plan</a></p>${quote}`;
  expect(await ownWordsOfMail('text/html', html)).toBe(
    'Budget\n\n< 2 000 €, see the plan [https://town.example/plan]',
  );
});

test.each([
  ['runs its lines together', (html) => html.replace(/<[^>]*>/g, '')],
  [
    'lists our link as a footnote',
    () => `Oui.\n\n> Ouvrir la conversation [1]\n\nLinks:\n------\n[1] ${LINK}`,
  ],
])('a reply whose text part %s is read from its HTML', async (_, asText) => {
  const header = [
    'De : Mairie &lt;hall@town.example&gt;',
    'Date : 04/01/2027 08:41',
    'À : Inès',
    `Objet : ${ours.subject}`,
  ];
  const lines = ['Oui.', 'Inès', "-------- Message d'origine --------", ...header];
  const html = lines.map((line) => `<div>${line}</div>`).join('') + ours.html;
  const parts = Object.entries({ plain: asText(html), html }).map(
    ([type, body]) => `--part\r\nContent-Type: text/${type}; charset=utf-8\r\n\r\n${body}\r\n`,
  );
  expect(await ownWordsOfMail('multipart/alternative; boundary=part', `${parts.join('')}--part--`)).toBe(
    'Oui.\nInès',
  );
});

test('a flowed quote goes, and so does a link that was broken in two', async () => {
  const flowed = quoted(
    ours.text
      .split('\n')
      .map((line) => wrapped(line, 40).replaceAll('\n', ' \n'))
      .join('\n'),
  );
  expect(
    await ownWordsOfMail('text/plain; format=flowed', `Deux potelets \nseront posés.\n\n${flowed}`),
  ).toBe('Deux potelets seront posés.');
  expect(ownWordsOf(`Oui.\n\n${quoted(ours.text.replace('k2b2b', '$&\n'))}`, sent)).toBe('Oui.');
});
