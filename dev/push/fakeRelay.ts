import type { Note } from '@belfry/core/notifications/api';
import type { Push, PushRelay } from '@belfry/server/push/relay';
import { Hono } from 'hono';

const MOST_RECORDED = 1000;

/** Stands in for gorush, Apple and Google. */
export interface FakeRelay extends PushRelay {
  /** The latest sends. */
  sent: Push[];
  sentTo(token: string): Note[];
  /** Where dev/app/fakePush.ts collects what was sent to its token, once. */
  routes: Hono;
}

export function createFakeRelay(): FakeRelay {
  const sent: Push[] = [];
  const collected = new Set<string>();
  const sentTo = (token: string): Note[] =>
    sent.filter(({ tokens }) => tokens.includes(token)).map(({ note }) => note);
  return {
    sent,
    sentTo,
    async send(pushes) {
      sent.push(...pushes);
      sent.splice(0, sent.length - MOST_RECORDED);
      return { deadTokens: [] };
    },
    routes: new Hono().post('/:token', (http) => {
      const token = http.req.param('token');
      const notes = sentTo(token).filter(({ id }) => !collected.has(token + id));
      for (const { id } of notes) collected.add(token + id);
      return http.json(notes);
    }),
  };
}
