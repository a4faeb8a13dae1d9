import { staffMailTopics } from '@belfry/core/team/api';
import { email } from '@belfry/core/validation/fields';
import type { AdminCommand } from '../admin/command';
import { OperatorError } from '../settings';
import { grantStaff } from './queries';

export const addStaff: AdminCommand = {
  name: 'add-staff',
  usage: 'EMAIL',
  async run({ db, settings }, args) {
    const address = email.safeParse(args[0]).data;
    if (!address || args.length > 1) throw new OperatorError('add-staff takes one e-mail address.');
    await grantStaff(db, address, { displayName: '', mailTopics: [...staffMailTopics] });
    return `${address} is staff, and can sign in at ${settings.PUBLIC_URL}/staff`;
  },
};
