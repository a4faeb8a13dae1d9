import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { page, searchQuery } from '../api/shapes';
import { idParams, says, text } from '../validation/fields';
import { idea } from './api';

const staff = { access: 'staff', feature: 'ideas' } as const;

const proposalsQuery = searchQuery.extend({ filter: idea.shape.status.optional() });
export type ProposalsQuery = z.infer<typeof proposalsQuery>;

export const listProposals = endpoint({
  ...staff,
  method: 'get',
  path: '/staff/ideas',
  summary: 'List or search every idea, latest first',
  query: proposalsQuery,
  response: page(idea),
});

export const getProposal = endpoint({
  ...staff,
  method: 'get',
  path: '/staff/ideas/{id}',
  summary: 'An idea, published or not',
  params: idParams,
  response: idea,
});

const review = z
  .object({ status: idea.shape.status.exclude(['pending']), answer: text(0, 2000).default('') })
  .refine(
    ({ status, answer }) => status === 'published' || answer !== '',
    says({ en: 'Tell its author why.', fr: 'Indiquez la raison à son auteur.' }, 'answer'),
  );
export type Review = z.infer<typeof review>;

export const reviewIdea = endpoint({
  ...staff,
  method: 'put',
  path: '/staff/ideas/{id}',
  summary: "Publish or reject an idea, and give the town's answer. Its author is told.",
  params: idParams,
  body: review,
  response: idea,
});
