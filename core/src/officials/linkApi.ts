import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { done } from '../api/shapes';
import { fileQuery } from '../files/api';
import { id, line, optional } from '../validation/fields';
import {
  addressState,
  answerInput,
  attachmentUpload,
  conversationFacts,
  entry,
  handover,
  heldMail,
  heldMailDecision,
  transferResult,
} from './conversation';

// The routes behind mailed links. Mail scanners open links, so a GET changes nothing
// and a page posts only when someone presses a button.

const params = z.object({ token: line(1, 100) });
const read = { access: 'secret', feature: 'officials', method: 'get', params } as const;
const action = { ...read, method: 'post', response: done } as const;

/** For the page /messages/open/<token>. An old link gets 410 `link_expired`. */
export const getResidentLink = endpoint({
  ...read,
  path: '/message-links/{token}',
  summary: "Which conversation a resident's link opens",
  response: z.object({ ref: z.string(), officialName: z.string() }),
});

export const openOnThisDevice = endpoint({
  ...action,
  path: '/message-links/{token}',
  summary: 'Add the conversation to the messages of the device in X-Device-Id',
  response: z.object({ id }),
});

/** For the page /messages/not-me/<token>. */
export const getNotMeLink = endpoint({
  ...read,
  path: '/not-me-links/{token}',
  summary: 'Which message a "This wasn\'t me" link is about',
  response: z.object({ ref: z.string(), stopped: z.boolean() }),
});

export const stopMail = endpoint({
  ...action,
  path: '/not-me-links/{token}',
  summary: 'Stop the mail about a message that someone else sent',
});

export const officialsConversation = conversationFacts.extend({
  subject: z.string(),
  senderName: z.string().nullable(),
  replyEmail: z.string(),
  addressState,
  version: z.number(),
  entries: z.array(entry),
  /** The official has handed it to the team, and may still answer. */
  withTeam: z.boolean(),
  /** Marked as abuse: no action is left. */
  abusive: z.boolean(),
  /** A hand-over that waits for the sender's consent. */
  handover: handover.nullable(),
  heldMail: z.array(heldMail),
  /** Whom it can be handed to. */
  colleagues: z.array(z.object({ id, name: z.string(), role: z.string() })),
});
export type OfficialsConversation = z.infer<typeof officialsConversation>;

/** For the page /answer/<token>. Actions on a link that is not `open` get 410. */
export const getAnswerLink = endpoint({
  ...read,
  path: '/answer-links/{token}',
  summary: "The conversation behind an official's link",
  response: z.object({
    /** `expired`: offer `renewAnswerLink`. `revoked`: it was handed on or erased, or the official has left. */
    state: z.enum(['open', 'expired', 'revoked']),
    conversation: officialsConversation.nullable(),
  }),
});

export const renewAnswerLink = endpoint({
  ...action,
  path: '/answer-links/{token}/renewal',
  summary: 'Mail a fresh link to the address that got this one',
});

export const getLinkAttachment = endpoint({
  ...read,
  path: '/answer-links/{token}/files/{fileId}',
  summary: "A file in the conversation behind an official's link",
  params: params.extend({ fileId: id }),
  query: fileQuery,
  response: 'download',
});

export const uploadLinkAttachment = endpoint({
  ...action,
  ...attachmentUpload,
  path: '/answer-links/{token}/files',
});

export const answerByLink = endpoint({
  ...action,
  path: '/answer-links/{token}/replies',
  summary: 'Answer as the official',
  body: answerInput,
});

export const handOverByLink = endpoint({
  ...action,
  path: '/answer-links/{token}/handover',
  summary: 'Hand the conversation to a colleague, which revokes this link, or with no id to the team',
  body: z.object({ officialId: optional(id) }),
  response: transferResult,
});

export const blockByLink = endpoint({
  ...action,
  path: '/answer-links/{token}/abuse',
  summary: 'Close the conversation as abuse, and stop its sender from writing to this official',
});

export const decideHeldMailByLink = endpoint({
  ...action,
  path: '/answer-links/{token}/held-mail/{id}',
  summary: "Release or discard one of the conversation's held mails",
  params: params.extend({ id }),
  body: heldMailDecision,
});
