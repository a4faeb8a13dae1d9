import { found } from '@belfry/core/api/refusal';
import { DONE } from '@belfry/core/api/shapes';
import {
  addColleague,
  getColleague,
  listTeam,
  removeColleague,
  updateColleague,
} from '@belfry/core/team/api';
import { route } from '../http/route';
import type { ServerModule } from '../module';
import { addStaff } from './addStaff';
import { findColleague, grantStaff, revokeStaff, saveChoices, selectTeam } from './queries';

export const teamModule: ServerModule = {
  routes: [
    route(listTeam, ({ db, query }) => selectTeam(db, query)),
    route(getColleague, async ({ db, params }) => found(await findColleague(db, params.id))),
    route(addColleague, ({ db, body }) => grantStaff(db, body.email, body)),
    route(updateColleague, async ({ db, params, body }) => found(await saveChoices(db, params.id, body))),
    route(removeColleague, async ({ db, params }) => {
      await revokeStaff(db, params.id);
      return DONE;
    }),
  ],
  commands: [addStaff],
};
