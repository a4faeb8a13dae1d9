import { expect, test } from 'vitest';
import { isFinal, outageOf } from './smtpErrors';

test.for([
  ['RCPT TO', '550 5.1.1 <author@home.example>: User unknown in relay recipient table', 'dropped'],
  ['RCPT TO', '550 No such mailbox', 'dropped'],
  ['DATA', '552 5.3.4 Message too big', 'dropped'],
  ['RCPT TO', '450 4.1.2 <a@hoem.example>: Recipient address rejected: Domain not found', 'retried'],
  ['RCPT TO', '554 5.7.1 <a@home.example>: Relay access denied', 'retried, and staff warned'],
  ['RCPT TO', '554 5.7.1 Client host rejected: Access denied', 'retried, and staff warned'],
  ['RCPT TO', '550 relay not permitted', 'retried, and staff warned'],
  ['RCPT TO', '550 5.1.0 <hall@town.example>: Sender address rejected', 'retried, and staff warned'],
  ['DATA', '550-5.4.5 Daily user sending limit exceeded', 'retried, and staff warned'],
  ['AUTH PLAIN', '535 5.7.8 Bad credentials', 'retried, and staff warned'],
])('a mail whose %s is answered with “%s” is %s', ([command, response, fate]) => {
  const error = { code: 'EENVELOPE', command, response, responseCode: parseInt(response, 10) };
  expect(isFinal(error)).toBe(fate === 'dropped');
  expect(outageOf(error)).toBe(fate.endsWith('warned') ? `EENVELOPE ${error.responseCode}` : null);
});
