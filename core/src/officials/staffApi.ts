import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { staffResource } from '../api/resource';
import { done, page, pageQuery } from '../api/shapes';
import { fileUrl } from '../files/api';
import { day, email, id, idParams, instant, line, optional, says, text } from '../validation/fields';
import { official } from './api';
import { ANSWER_MAX, handling } from './conversation';

export const officialInput = z
  .object({
    name: line(1, 120),
    role: line(1, 120),
    portfolio: text(0, 500).default(''),
    photoUrl: optional(fileUrl),
    email: optional(email),
    handling: handling.default('team'),
    keywords: text(0, 500).default(''),
    neighbourhoods: z.array(line(1, 80)).max(20).default([]),
    meetsResidents: optional(line(1, 200)),
    awayFrom: optional(day),
    awayUntil: optional(day),
    coverId: optional(id),
    /** Setting it takes it from whoever had it. */
    firstContact: z.boolean().default(false),
    /** Their place in the list. Without one, the role decides: see `rankOfRole`. */
    position: optional(z.number().int().min(1).max(999)),
    /** False once they have left office: their links stop, and their open conversations are handed on. */
    active: z.boolean().default(true),
    /** Who takes those conversations when `active` turns false. Without one, the team does. Not stored. */
    successorId: optional(id),
  })
  .refine(
    (input) => input.handling === 'team' || input.email !== null,
    says(
      {
        en: 'Personal handling needs the official’s e-mail address.',
        fr: 'Le traitement personnel demande l’adresse e-mail de l’élu.',
      },
      'email',
    ),
  )
  .refine(
    ({ awayFrom, awayUntil }) => !awayFrom || (awayUntil !== null && awayFrom <= awayUntil),
    says(
      {
        en: 'Pick the last day of the absence, on or after its first.',
        fr: 'Choisissez le dernier jour de l’absence, à partir du premier.',
      },
      'awayUntil',
    ),
  );
export type OfficialInput = z.infer<typeof officialInput>;

export const staffOfficial = official.extend({
  email: z.string().nullable(),
  position: z.number().nullable(),
});
export type StaffOfficial = z.infer<typeof staffOfficial>;

/** Those who have left come last. Deleting one who has had messages gets 409 `has_history`. */
export const staffOfficials = staffResource({
  path: '/staff/officials',
  feature: 'officials',
  plural: 'officials',
  input: officialInput,
  item: staffOfficial,
});

const read = { access: 'staff', feature: 'officials', method: 'get' } as const;

export const orderOfficials = endpoint({
  ...read,
  method: 'put',
  path: '/staff/official-order',
  summary: "Set the council's order. An empty list goes back to the order of the roles.",
  body: z.object({ ids: z.array(id).max(999) }),
  response: done,
});

export const officialChange = z.object({
  id,
  field: z.enum(['email', 'handling', 'active']),
  /** An address, a handling, or 'true' and 'false'. */
  before: z.string().nullable(),
  after: z.string().nullable(),
  actorName: z.string(),
  createdAt: instant,
});
export type OfficialChange = z.infer<typeof officialChange>;

export const listOfficialChanges = endpoint({
  ...read,
  path: '/staff/officials/{id}/changes',
  summary: "Who changed an official's address, handling or term, newest first",
  params: idParams,
  query: pageQuery,
  response: page(officialChange),
});

const savedAnswerInput = z.object({ title: line(1, 100), body: text(1, ANSWER_MAX) });
const savedAnswer = z.object({ id, title: z.string(), body: z.string() });

export const savedAnswers = staffResource({
  path: '/staff/saved-answers',
  feature: 'officials',
  plural: 'saved answers',
  input: savedAnswerInput,
  item: savedAnswer,
});

/** A sender is known only by the conversation for which they were blocked, whose id this is. */
export const blockedSender = z.object({
  id,
  ref: z.string(),
  /** The one official whom they cannot write to. Null for all of them. */
  officialName: z.string().nullable(),
  actorName: z.string(),
  createdAt: instant,
});
export type BlockedSender = z.infer<typeof blockedSender>;

export const listBlockedSenders = endpoint({
  ...read,
  path: '/staff/blocked-senders',
  summary: 'The senders blocked for abuse, newest first',
  query: pageQuery,
  response: page(blockedSender),
});

export const unblockSender = endpoint({
  ...read,
  method: 'delete',
  path: '/staff/blocked-senders/{id}',
  summary: 'Take the mark of abuse off a conversation, and let its sender write again',
  params: idParams,
  response: done,
});

export const officialFigures = z.object({
  officialId: id,
  name: z.string(),
  active: z.boolean(),
  /** Abuse is not counted. */
  received: z.number(),
  /** Whole percentages, null when there is nothing to count. */
  answeredPercent: z.number().nullable(),
  /** Of the answers that were rated. */
  helpfulPercent: z.number().nullable(),
  /** From the message to its first answer. */
  medianHours: z.number().nullable(),
});
export type OfficialFigures = z.infer<typeof officialFigures>;

/** The days on which the messages were received, both included. */
const period = z.object({ from: day.optional(), to: day.optional() });
export type Period = z.infer<typeof period>;

export const getFigures = endpoint({
  ...read,
  path: '/staff/message-figures',
  summary: 'How each official answers',
  query: period,
  response: page(officialFigures),
});

export const exportFigures = endpoint({
  ...read,
  path: '/staff/message-figures/export',
  summary: 'The same figures as CSV',
  query: period,
  response: 'download',
});
