import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { done, page, pageQuery, wholeListQuery } from '../api/shapes';
import { sixDigitCode } from '../auth/api';
import { fileQuery } from '../files/api';
import { day, email, id, idParams, line, optional, text } from '../validation/fields';
import {
  addressState,
  attachmentIds,
  attachmentUpload,
  BODY_MAX,
  BODY_MIN,
  conversationFacts,
  entry,
  handling,
  handover,
  SUBJECT_MAX,
} from './conversation';

export const official = z.object({
  id,
  name: z.string(),
  role: z.string(),
  portfolio: z.string(),
  photoUrl: z.string().nullable(),
  active: z.boolean(),
  handling,
  /** More words that the search knows them by. Not for display. */
  keywords: z.string(),
  neighbourhoods: z.array(z.string()),
  /** When and where they meet residents, in the town's words. */
  meetsResidents: z.string().nullable(),
  /** See `isAway`. */
  awayFrom: day.nullable(),
  awayUntil: day.nullable(),
  /** The official who covers while they are away. */
  coverId: id.nullable(),
  /** "Not sure whom to ask?" leads to them: see `firstContactOf`. */
  firstContact: z.boolean(),
});
export type Official = z.infer<typeof official>;

export const listOfficials = endpoint({
  method: 'get',
  path: '/officials',
  summary: "The officials in office, in the council's order",
  access: 'public',
  feature: 'officials',
  query: wholeListQuery,
  response: page(official),
});

const resident = { access: 'device', feature: 'officials' } as const;
const action = { ...resident, method: 'post', params: idParams, response: done } as const;
const own = { ...action, ownItems: true } as const;

export const uploadAttachment = endpoint({ ...resident, ...attachmentUpload, path: '/message-files' });

export const messageInput = z.object({
  subject: line(1, SUBJECT_MAX),
  body: text(BODY_MIN, BODY_MAX),
  replyEmail: email,
  senderName: optional(line(1, 100)),
  attachmentIds,
  /** The handling that the sender was shown. The message keeps it, or gets 409 `handling_changed`. */
  handling: handling.optional(),
});
export type MessageInput = z.infer<typeof messageInput>;

export const sendMessage = endpoint({
  ...action,
  path: '/officials/{id}/messages',
  summary: 'Write to an official',
  body: messageInput,
  response: z.object({ id, ref: z.string(), dueOn: day, addressState }),
});

export const myMessage = conversationFacts.extend({
  subject: z.string(),
  /** The first message's text. */
  body: z.string(),
  replyEmail: z.string(),
  /** An address that this device has confirmed once is `confirmed` from the start. */
  addressState,
  /** Something has happened since `markMessageRead`. */
  unread: z.boolean(),
});
export type MyMessage = z.infer<typeof myMessage>;

export const myConversation = myMessage.extend({
  senderName: z.string().nullable(),
  /** Oldest first, the first message included. */
  entries: z.array(entry),
  /** Mail to the sender's own address came back. */
  senderBounced: z.boolean(),
  /** Whether to ask "Did this answer you?". */
  awaitsRating: z.boolean(),
  helpful: z.boolean().nullable(),
  canFollowUp: z.boolean(),
  handover: handover.nullable(),
});
export type MyConversation = z.infer<typeof myConversation>;

export const listMyMessages = endpoint({
  ...resident,
  ownItems: true,
  method: 'get',
  path: '/messages',
  summary: "This device's conversations, newest first",
  query: pageQuery,
  response: page(myMessage),
});

export const getMyConversation = endpoint({
  ...own,
  method: 'get',
  path: '/messages/{id}',
  summary: "One of this device's conversations",
  response: myConversation,
});

export const getMyAttachment = endpoint({
  ...own,
  method: 'get',
  path: '/messages/{id}/files/{fileId}',
  summary: "A file in one of this device's conversations",
  params: z.object({ id, fileId: id }),
  query: fileQuery,
  response: 'download',
});

export const exportMyConversation = endpoint({
  ...own,
  method: 'get',
  path: '/messages/{id}/export',
  summary: 'The conversation as a text file',
  response: 'download',
});

export const eraseMyConversation = endpoint({
  ...own,
  method: 'delete',
  path: '/messages/{id}',
  summary: "Erase a conversation's text, files and sender for everyone. Its reference and dates stay.",
});

export const markMessageRead = endpoint({
  ...own,
  path: '/messages/{id}/read',
  summary: 'Clear the mark that says a conversation has news',
});

export const confirmAddress = endpoint({
  ...own,
  path: '/messages/{id}/confirmation',
  summary: 'Confirm the reply address with the code mailed to it. A code allows five tries.',
  body: z.object({ code: sixDigitCode }),
});

export const correctAddress = endpoint({
  ...own,
  method: 'put',
  path: '/messages/{id}/address',
  summary: 'Correct a reply address that is not confirmed. The same address gets a new code.',
  body: z.object({ replyEmail: email }),
});

export const decideHandover = endpoint({
  ...own,
  path: '/messages/{id}/consent',
  summary: 'Agree to, or refuse, the new reader proposed for a personal message',
  body: z.object({ handoverId: id, agree: z.boolean() }),
});

export const followUp = endpoint({
  ...action,
  path: '/messages/{id}/follow-ups',
  summary: 'Add to a conversation, which reopens it',
  body: z.object({ body: text(1, BODY_MAX), attachmentIds }),
});

export const rateAnswer = endpoint({
  ...action,
  path: '/messages/{id}/rating',
  summary: 'Say whether the answer answered the question. No reopens the conversation.',
  body: z.object({ helpful: z.boolean() }),
});
