import { z } from 'zod';
import { MEGABYTE, storedFile } from '../files/api';
import { day, id, instant, text } from '../validation/fields';

export const SUBJECT_MAX = 150;
export const BODY_MIN = 10;
export const BODY_MAX = 5000;
export const ANSWER_MAX = 20_000;
export const MOST_ATTACHMENTS = 3;
export const ATTACHMENT_MAX_BYTES = 10 * MEGABYTE;

/** `team`: staff read and may answer too. `personal`: the official alone reads. */
export const handlings = ['team', 'personal'] as const;
export const handling = z.enum(handlings);
export type Handling = z.infer<typeof handling>;

/** The first two wait for an answer. A follow-up, or a "No" to an answer, starts again from `received`. */
export const messageStatus = z.enum(['received', 'passed_on', 'answered', 'closed']);
export type MessageStatus = z.infer<typeof messageStatus>;

/** Of the sender's address. `stopped`: its owner said "This wasn't me", so it gets no more mail. */
export const addressState = z.enum(['unconfirmed', 'confirmed', 'stopped']);
export type AddressState = z.infer<typeof addressState>;

export const attachmentIds = z.array(id).max(MOST_ATTACHMENTS).default([]);

/** One bubble of a conversation. */
export const entry = z.object({
  id,
  /** `message` is the resident's; `phone` (no text) says that it was answered by phone; only staff get a `note`. */
  kind: z.enum(['message', 'answer', 'phone', 'note']),
  author: z.enum(['resident', 'official', 'staff']),
  /** Null for the resident, and for staff unless staff are reading. */
  authorName: z.string().nullable(),
  body: z.string(),
  /** Each `url` is on its reader's own download route. */
  attachments: z.array(storedFile),
  createdAt: instant,
});
export type Entry = z.infer<typeof entry>;

export const handoverReason = z.enum(['transfer', 'departure', 'address_change', 'undeliverable']);
export type HandoverReason = z.infer<typeof handoverReason>;

/** A new reader proposed for a personal message. Nothing moves until its sender agrees. */
export const handover = z.object({
  id,
  reason: handoverReason,
  /** Whom it would be addressed to. */
  officialName: z.string(),
  /** `team`: the town hall team would read it. `personal`: that official alone would. */
  handling,
});
export type Handover = z.infer<typeof handover>;

/** What everyone concerned may know of a conversation, even staff of a personal one. */
export const conversationFacts = z.object({
  id,
  ref: z.string(),
  officialId: id,
  officialName: z.string(),
  officialRole: z.string(),
  handling,
  status: messageStatus,
  /** False again once the conversation is reopened. */
  answered: z.boolean(),
  dueOn: day,
  createdAt: instant,
  passedOnAt: instant.nullable(),
  answeredAt: instant.nullable(),
  updatedAt: instant,
});
export type ConversationFacts = z.infer<typeof conversationFacts>;

/** A mailed reply that waits for a person to release or discard it. */
export const heldMail = z.object({
  id,
  conversationId: id,
  ref: z.string(),
  /** `revoked`: it used a reply address that has been withdrawn. `token`: a private link was left in it. */
  reason: z.enum(['unexpected_sender', 'token', 'revoked', 'too_many']),
  from: z.string(),
  /** Whose words it becomes when released. */
  author: z.enum(['resident', 'official']),
  /** As it would be released: without the quote, private links or the official's address. */
  body: z.string(),
  attachmentNames: z.array(z.string()),
  receivedAt: instant,
});
export type HeldMail = z.infer<typeof heldMail>;

export const heldMailDecision = z.object({ decision: z.enum(['release', 'discard']) });

export const answerInput = z.object({
  body: text(1, ANSWER_MAX),
  attachmentIds,
  /** The conversation's `version` as its writer saw it. If it has moved on, 409 `conversation_changed`. */
  version: z.number().int().min(0).optional(),
});
export type AnswerInput = z.infer<typeof answerInput>;

/** `consent_asked`: the message is personal, so it stays where it is until its sender agrees. */
export const transferResult = z.object({ outcome: z.enum(['transferred', 'consent_asked']) });
export type TransferResult = z.infer<typeof transferResult>;

/** The parts that the three readers' upload routes share. */
export const attachmentUpload = {
  method: 'post',
  summary: 'Store a photo or PDF, to attach it by its id',
  upload: { maxBytes: ATTACHMENT_MAX_BYTES },
  response: storedFile,
} as const;
