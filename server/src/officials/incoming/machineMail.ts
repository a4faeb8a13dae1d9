import { fold } from '@belfry/core/text/search';
import type { ParsedMail } from 'mailparser';
import { headerOf, senderOf } from './parse';

export type MachineKind = 'bounce' | 'delay' | 'automatic';

const MAIL_SYSTEM = /^(mailer-daemon|mail-daemon|postmaster)(@|$)/;
const FAILURE_SUBJECT =
  /^(undeliver(able|ed)|returned mail|failure notice|mail delivery fail|delivery (status notification|fail|has failed)|non remis|unzustellbar)/;
const SUCCESS_SUBJECT =
  /^((delivered|relayed|remis|relaye) ?:|successful mail delivery|delivery status notification \((success|relay))/;
const DELAY_SUBJECT = /^(delivery delayed|delayed mail|remise differee|zustellung verzogert)/;
const DELAY_WORDS =
  /\bdelay|warning only|still being retried|not yet been delivered|will (retry|keep trying|be retried)|differee|retardee|verzoger/;

/** Phrases with which no person titles an answer. */
const AUTOMATIC_SUBJECT =
  /\b(auto(matic|mated)?[ -]?(reply|response)|out of (the )?office|reponse auto(matique)?|absen(te?|ce) du bureau|(message|avis|notification) d'absence|automatische antwort|abwesenheits(notiz|nachricht)|(return|read) receipt|(accuse|confirmation) de lecture|accuse de reception \(affiche|lesebestatigung)\b/;
/** Everyday words, which tell only when they are a prefix of their own, as in "Read: …". */
const AUTOMATIC_PREFIX =
  /^(auto|away|(on )?(vacation|leave)|absence|absente?|(en )?conges?|accuse de reception|abwesend|(not )?read|(non )?lu|(nicht )?gelesen) ?(:|re ?:|$)/;

function hasAutomaticHeader(mail: ParsedMail): boolean {
  const header = (name: string): string => headerOf(mail, name).toLowerCase();
  return (
    /^(?!no\b)./.test(header('auto-submitted')) ||
    /^(auto[_-]reply|bulk|junk)/.test(header('precedence') || header('x-precedence')) ||
    ['x-autoreply', 'x-autorespond', 'x-autoresponder'].some((name) => header(name) !== '') ||
    header('content-type').startsWith('multipart/report') ||
    header('return-path') === '<>'
  );
}

function reportedAction({ attachments }: ParsedMail): MachineKind | undefined {
  const report = attachments.find(({ contentType }) =>
    /^message\/(global-)?delivery-status$/.test(contentType),
  );
  if (!report) return undefined;
  const fields = report.content.toString();
  if (/^action:\s*failed/im.test(fields)) return 'bounce';
  return /^action:\s*delayed/im.test(fields) ? 'delay' : 'automatic';
}

/** What kind of machine wrote a mail, if one did. */
export function machineKindOf(mail: ParsedMail, residentsSubject: string): MachineKind | undefined {
  const reported = reportedAction(mail);
  if (reported) return reported;

  // From the reference on, the subject is ours, and a resident may well write about "Out of office hours".
  const [subject = '', ours = ''] = fold(mail.subject ?? '').split(/ ?\[m-\d{4}-\d+\] ?/);
  const appended = ours.startsWith(fold(residentsSubject)) ? ours.slice(fold(residentsSubject).length) : '';
  const isFromMailSystem = MAIL_SYSTEM.test(senderOf(mail) || fold(mail.from?.value[0]?.name ?? ''));
  if (headerOf(mail, 'x-failed-recipients')) return 'bounce';
  if (SUCCESS_SUBJECT.test(subject)) return 'automatic';
  if (DELAY_SUBJECT.test(subject)) return 'delay';
  if (isFromMailSystem || FAILURE_SUBJECT.test(subject)) {
    // Further down, a report repeats our own mail.
    const explanation = fold((mail.text ?? '').slice(0, 1000).split('[M-')[0] ?? '');
    const isTemporary = DELAY_WORDS.test(explanation) && !/permanent|given up/.test(explanation);
    return isTemporary || DELAY_WORDS.test(subject) ? 'delay' : 'bounce';
  }

  // Exchange can put this header on people's replies too, so it needs a hint in the subject, in any language.
  const suppressesAll =
    /\ball\b/i.test(headerOf(mail, 'x-auto-response-suppress')) && /automat|absen|away/.test(subject);
  const isAutomatic =
    hasAutomaticHeader(mail) ||
    suppressesAll ||
    AUTOMATIC_SUBJECT.test(`${subject} ${appended}`) ||
    AUTOMATIC_PREFIX.test(subject);
  return isAutomatic ? 'automatic' : undefined;
}
