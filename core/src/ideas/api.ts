import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { done, page, pageQuery, wholeListQuery } from '../api/shapes';
import { id, idParams, instant, line, text } from '../validation/fields';

export const IDEA_MAX_LENGTH = 2000;

export const idea = z.object({
  id,
  title: z.string(),
  body: z.string(),
  status: z.enum(['pending', 'published', 'rejected']),
  /** The town's answer or, on a rejected idea, its reason. */
  answer: z.string(),
  supportCount: z.number().int(),
  createdAt: instant,
});
export type Idea = z.infer<typeof idea>;

export const ideaOrders = ['popular', 'latest'] as const;
const ideasQuery = pageQuery.extend({ order: z.enum(ideaOrders).default('popular') });
export type IdeasQuery = z.infer<typeof ideasQuery>;

export const listIdeas = endpoint({
  method: 'get',
  path: '/ideas',
  summary: 'The ideas that staff have published',
  access: 'public',
  feature: 'ideas',
  query: ideasQuery,
  response: page(idea),
});

export const proposeIdea = endpoint({
  method: 'post',
  path: '/ideas',
  summary: 'Propose an idea. Others see it once staff have published it.',
  access: 'device',
  feature: 'ideas',
  body: z.object({ title: line(5, 100), body: text(10, IDEA_MAX_LENGTH) }),
  response: idea.pick({ id: true }),
});
export type Proposal = z.infer<typeof proposeIdea.body>;

export const supportIdea = endpoint({
  method: 'put',
  path: '/ideas/{id}/support',
  summary: 'Support a published idea. A device counts once.',
  access: 'device',
  feature: 'ideas',
  params: idParams,
  response: done,
});

const own = { access: 'device', feature: 'ideas', ownItems: true } as const;

export const withdrawSupport = endpoint({
  ...own,
  method: 'delete',
  path: '/ideas/{id}/support',
  summary: "Take this device's support back",
  params: idParams,
  response: done,
});

export const listMySupports = endpoint({
  ...own,
  method: 'get',
  path: '/my-ideas/supported',
  summary: 'The ideas that this device supports',
  query: wholeListQuery,
  response: page(idea.pick({ id: true })),
});

export const listMyIdeas = endpoint({
  ...own,
  method: 'get',
  path: '/my-ideas',
  summary: 'The ideas that this device proposed, latest first',
  query: pageQuery,
  response: page(idea),
});

export const deleteMyIdea = endpoint({
  ...own,
  method: 'delete',
  path: '/my-ideas/{id}',
  summary: 'Delete an idea that this device proposed',
  params: idParams,
  response: done,
});
