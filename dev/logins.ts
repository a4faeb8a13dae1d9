import type { Role, User } from '@belfry/core/auth/api';
import { openSession } from '@belfry/server/auth/sessions';
import { ensureUser } from '@belfry/server/auth/users';
import { openContext, type Runtime } from '@belfry/server/context';
import { grantStaff } from '@belfry/server/team/queries';

export const testLogins: Record<Role, string> = {
  staff: 'clerk@town.example',
  parent: 'parent@home.example',
};

export const createAccount = ({ db }: Runtime, role: Role, email = testLogins[role]): Promise<User> =>
  role === 'staff' ? grantStaff(db, email, { displayName: '', mailTopics: [] }) : ensureUser(db, email);

/** A session without the mailed code. */
export async function signInDirectly(
  runtime: Runtime,
  role: Role,
  email?: string,
): Promise<{ token: string; user: User }> {
  const user = await createAccount(runtime, role, email);
  return { token: await openSession(await openContext(runtime), user.id), user };
}
