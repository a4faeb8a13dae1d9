/** What nodemailer throws. */
export interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

export const isRefusal = ({ responseCode = 0 }: SmtpError): boolean => responseCode >= 500;

/** Many servers hold back a complaint about our login, sender or quota until they have a recipient or the text. */
const ABOUT_OUR_ACCOUNT =
  /^(421|530)|^\d{3}.[45]\.(1\.[78]|4\.5)\b|relay(ing)? (access )?(denied|not)|\bauth|sender|SendAs/i;

/** Whether the server objects to this mail's address or content, and would take other mail. */
function isAboutThisMail(error: SmtpError): boolean {
  const reply = (error.response ?? '').replace(/\S+@\S+/g, '');
  if (ABOUT_OUR_ACCOUNT.test(reply)) return false;
  if (error.command !== 'RCPT TO') return error.command === 'DATA' && isRefusal(error);
  // In a status such as 5.1.1, the middle 1 means the address, and 2 its mailbox.
  const subject = /^\d{3}.[45]\.(\d)\./.exec(reply)?.[1];
  return subject ? ['1', '2'].includes(subject) : isRefusal(error);
}

export const isFinal = (error: SmtpError): boolean => isRefusal(error) && isAboutThisMail(error);

/** What staff are told holds up the town's mail. Null when only one mail is concerned, such as a mistyped domain. */
export function outageOf(thrown: unknown): string | null {
  const error = thrown as SmtpError;
  if (isAboutThisMail(error)) return null;
  return [error.code ?? 'unknown', error.responseCode].filter(Boolean).join(' ');
}
