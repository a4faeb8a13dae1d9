import { randomUUID } from 'node:crypto';
import { DONE } from '@belfry/core/api/shapes';
import {
  endAllSessions,
  endSession,
  getMe,
  requestCode,
  verifyCode,
  type Role,
  type User,
} from '@belfry/core/auth/api';
import { bearerTokenOf } from '@belfry/server/http/caller';
import { newToken } from '@belfry/server/secrets';
import { createCodes, type SendMail } from './codes';
import { route, type Route } from './route';

export const newUser = (email: string, role: Role): User => ({
  id: randomUUID(),
  email,
  role,
  displayName: '',
  createdAt: new Date().toISOString(),
});

const tokenOf = (request: Request): string => bearerTokenOf(request.headers.get('authorization')) ?? '';

export function createSignIn(
  { users }: { users: User[] },
  sendMail: SendMail,
): { routes: Route[]; userOf(request: Request): User | null } {
  const codes = createCodes('Your sign-in code', sendMail);
  const sessions = new Map<string, User>();
  return {
    userOf: (request) => sessions.get(tokenOf(request)) ?? null,
    routes: [
      route(requestCode, ({ body }) => codes.mail(body.email).then(() => DONE)),
      route(verifyCode, ({ body }) => {
        codes.spend(body.email, body.code);
        const user = users.find(({ email }) => email === body.email) ?? newUser(body.email, 'parent');
        if (!users.includes(user)) users.push(user);
        const token = newToken();
        sessions.set(token, user);
        return { token, role: user.role, user };
      }),
      route(getMe, ({ user }) => user),
      route(endSession, ({ request }) => {
        sessions.delete(tokenOf(request));
        return DONE;
      }),
      route(endAllSessions, ({ user }) => {
        for (const [token, holder] of sessions) if (holder === user) sessions.delete(token);
        return DONE;
      }),
    ],
  };
}
