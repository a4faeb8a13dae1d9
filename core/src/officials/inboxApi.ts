import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { done, page, pageQuery, searchQuery } from '../api/shapes';
import { fileQuery } from '../files/api';
import { id, idParams, instant, optional, text } from '../validation/fields';
import {
  addressState,
  ANSWER_MAX,
  answerInput,
  attachmentUpload,
  BODY_MAX,
  conversationFacts,
  entry,
  handover,
  heldMail,
  heldMailDecision,
  transferResult,
} from './conversation';

/** The first three hold what waits for an answer, the soonest due first. `all` is newest first. */
export const inboxViews = ['to_answer', 'mine', 'late', 'all'] as const;
export type InboxView = (typeof inboxViews)[number];

/** For a personal or erased conversation, the subject, the text and all about the sender are null. */
export const inboxMessage = conversationFacts.extend({
  subject: z.string().nullable(),
  body: z.string().nullable(),
  replyEmail: z.string().nullable(),
  senderName: z.string().nullable(),
  addressState: addressState.nullable(),
  assigneeId: id.nullable(),
  assigneeName: z.string().nullable(),
  officialHasAddress: z.boolean(),
  /** Mail to the official came back. */
  bounced: z.boolean(),
  /** Mail to the sender came back. */
  senderBounced: z.boolean(),
  /** The official has handed it to the team, or has left. */
  withTeam: z.boolean(),
  abusive: z.boolean(),
  erased: z.boolean(),
});
export type InboxMessage = z.infer<typeof inboxMessage>;

export const trailKinds = [
  'read',
  'assigned',
  'unassigned',
  'noted',
  'answered',
  'answered_by_phone',
  'closed',
  'passed_on',
  'bounced',
  'sender_bounced',
  'delayed',
  'automatic_reply',
  'reminded',
  'transferred',
  'handed_to_team',
  'consent_asked',
  'consent_given',
  'consent_refused',
  'followed_up',
  'found_helpful',
  'reopened',
  'address_confirmed',
  'address_corrected',
  'mail_stopped',
  'mail_held',
  'mail_released',
  'mail_discarded',
  'marked_abuse',
  'unblocked',
  'erased',
] as const;
export type TrailKind = (typeof trailKinds)[number];

export const trailEvent = z.object({
  id: z.number(),
  kind: z.enum(trailKinds),
  /** The colleague or official who did it. Null for the resident and for Belfry itself. */
  actorName: z.string().nullable(),
  /** To whom: for `passed_on`, `bounced`, `reminded`, `transferred` and `assigned`. */
  targetName: z.string().nullable(),
  createdAt: instant,
});
export type TrailEvent = z.infer<typeof trailEvent>;

/** A personal one has no entries or held mail, and only its delivery and transfers in its trail. */
export const staffConversation = inboxMessage.extend({
  /** Grows with each entry, transfer, closing and reopening. */
  version: z.number(),
  entries: z.array(entry),
  /** Oldest first. */
  trail: z.array(trailEvent),
  heldMail: z.array(heldMail),
  handover: handover.nullable(),
  /** The caller's own unsent answer, or ''. */
  draft: z.string(),
});
export type StaffConversation = z.infer<typeof staffConversation>;

const read = { access: 'staff', feature: 'officials', method: 'get' } as const;
/** On a personal conversation, every action but a transfer gets 403 `personal_message`. */
const action = { ...read, method: 'post', params: idParams, response: done } as const;

const inboxQuery = searchQuery.extend({ view: z.enum(inboxViews).default('all'), officialId: id.optional() });
export type InboxQuery = z.infer<typeof inboxQuery>;

export const listInbox = endpoint({
  ...read,
  path: '/staff/messages',
  summary: 'The inbox. `q` searches text, reference and sender; of a personal message, only the reference.',
  query: inboxQuery,
  response: page(inboxMessage),
});

export const getInboxCounts = endpoint({
  ...read,
  path: '/staff/message-counts',
  summary: 'How many conversations and held mails wait',
  query: z.object({ officialId: id.optional() }),
  response: z.object({ toAnswer: z.number(), mine: z.number(), late: z.number(), held: z.number() }),
});

export const getConversation = endpoint({
  ...read,
  path: '/staff/messages/{id}',
  summary: 'A conversation. Reading it is recorded in its trail.',
  params: idParams,
  response: staffConversation,
});

export const getStaffAttachment = endpoint({
  ...read,
  path: '/staff/messages/{id}/files/{fileId}',
  summary: 'A file in a conversation that the team may read',
  params: z.object({ id, fileId: id }),
  query: fileQuery,
  response: 'download',
});

export const uploadStaffAttachment = endpoint({ ...read, ...attachmentUpload, path: '/staff/message-files' });

export const answerMessage = endpoint({
  ...action,
  path: '/staff/messages/{id}/replies',
  summary: "Answer the resident, which clears the caller's draft",
  body: answerInput,
});

export const saveDraft = endpoint({
  ...action,
  method: 'put',
  path: '/staff/messages/{id}/draft',
  summary: "Keep the caller's unsent answer",
  body: z.object({ body: text(0, ANSWER_MAX) }),
});

export const addNote = endpoint({
  ...action,
  path: '/staff/messages/{id}/notes',
  summary: 'Add a note that only staff see',
  body: z.object({ body: text(1, BODY_MAX) }),
});

export const markAnsweredByPhone = endpoint({
  ...action,
  path: '/staff/messages/{id}/phone-answers',
  summary: 'Record that the resident was answered by phone. What was said becomes a team note.',
  body: z.object({ note: optional(text(1, BODY_MAX)) }),
});

export const assignMessage = endpoint({
  ...action,
  method: 'put',
  path: '/staff/messages/{id}/assignee',
  summary: 'Give the conversation to a colleague, or to nobody',
  body: z.object({ assigneeId: optional(id) }),
});

export const transferMessage = endpoint({
  ...action,
  path: '/staff/messages/{id}/transfer',
  summary: 'Address the conversation to another official, and tell the resident',
  body: z.object({ officialId: id }),
  response: transferResult,
});

export const closeMessage = endpoint({
  ...action,
  path: '/staff/messages/{id}/closure',
  summary: 'Close the conversation. It can still be answered or followed up.',
});

export const markAbuse = endpoint({
  ...action,
  path: '/staff/messages/{id}/abuse',
  summary: "Close the conversation as abuse, and block its sender's device and, if confirmed, address",
});

export const listHeldMail = endpoint({
  ...read,
  path: '/staff/held-mail',
  summary: 'The held mail of conversations that the team may read, oldest first',
  query: pageQuery,
  response: page(heldMail),
});

export const decideHeldMail = endpoint({
  ...action,
  path: '/staff/held-mail/{id}',
  summary: 'Release or discard a held mail',
  body: heldMailDecision,
});
