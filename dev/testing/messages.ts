import type { InputOf, ResponseOf } from '@belfry/core/api/endpoint';
import {
  confirmAddress,
  getMyConversation,
  sendMessage,
  type MyConversation,
} from '@belfry/core/officials/api';
import { getConversation, type StaffConversation } from '@belfry/core/officials/inboxApi';
import { staffOfficials, type StaffOfficial } from '@belfry/core/officials/staffApi';
import type { SendMailOptions } from 'nodemailer';
import type { Client } from '../client';
import type { CaughtMail } from '../mailbox/mailbox';
import { deliver, replyTo } from '../mailbox/reply';
import type { TestTown } from './town';

export const INES = {
  name: 'Inès Carvalho',
  role: 'First deputy',
  portfolio: 'Schools',
  email: 'ines@council.example',
};
export const TAREK = {
  name: 'Tarek Benali',
  role: 'Second deputy',
  portfolio: 'Roads',
  email: 'tarek@council.example',
};

export const MESSAGE = {
  subject: 'Crossing in front of the school',
  body: 'Cars park on the crossing at 8:20 and children step out between them.\nCould a barrier be put there?',
  replyEmail: 'camille@home.example',
};

type OfficialFields = Partial<InputOf<typeof staffOfficials.create, 'body'>>;

export const addOfficial = (town: TestTown, fields: OfficialFields = {}): Promise<StaffOfficial> =>
  town.staff.call(staffOfficials.create, { body: { ...INES, ...fields } });

export const editOfficial = (
  town: TestTown,
  official: StaffOfficial,
  fields: OfficialFields,
): Promise<StaffOfficial> =>
  town.staff.call(staffOfficials.update, { params: official, body: { ...official, ...fields } });

export async function lastMailTo(town: TestTown, address: string): Promise<CaughtMail> {
  const mail = (await town.mailsTo(address)).at(-1);
  if (!mail) throw new Error(`Nothing was mailed to ${address}.`);
  return mail;
}

/** The parameters of the link in a mail that leads to this page. */
export const linkIn = (mail: CaughtMail, page: 'answer' | 'open' | 'not-me'): { token: string } => ({
  token: mail.text.match(new RegExp(`/${page}/(\\w+)`))?.[1] ?? '',
});

/** Replies as the mail's recipient, and gives the outcome. */
export const replyByMail = async (
  town: TestTown,
  mail: CaughtMail,
  text: string,
  changes?: SendMailOptions,
): Promise<string> => deliver(town.runtime, await replyTo(mail, text, changes));

export interface SentMessage extends ResponseOf<typeof sendMessage> {
  resident: Client;
  params: { id: string };
  asResident(): Promise<MyConversation>;
  asStaff(): Promise<StaffConversation>;
  /** Enters the latest code mailed to the sender. */
  confirm(): Promise<void>;
}

/** Sends a message, by default from a new device, and waits for its mails. */
export async function writeTo(
  town: TestTown,
  official: { id: string },
  fields: Partial<InputOf<typeof sendMessage, 'body'>> = {},
  resident = town.guest(),
): Promise<SentMessage> {
  const sent = await resident.call(sendMessage, { params: official, body: { ...MESSAGE, ...fields } });
  await town.jobsDone();
  const params = { id: sent.id };
  const asResident = (): Promise<MyConversation> => resident.call(getMyConversation, { params });
  return {
    ...sent,
    resident,
    params,
    asResident,
    asStaff: () => town.staff.call(getConversation, { params }),
    async confirm() {
      const mails = await town.mailsTo((await asResident()).replyEmail);
      const code = mails.flatMap(({ text }) => text.match(/^\d{6}$/m) ?? []).at(-1) ?? '';
      await resident.call(confirmAddress, { params, body: { code } });
      await town.jobsDone();
    },
  };
}
