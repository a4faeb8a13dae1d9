import { featureKeys } from '@belfry/core/catalogue/catalogue';
import { listFeatures, publishFeatures, updateTown } from '@belfry/core/config/staffApi';
import { addColleague } from '@belfry/core/team/api';
import { testLogins } from '../logins';
import { DEMO_TOWN, type Demo } from './demo';
import { fillAlerts } from './alerts';
import { fillCanteen } from './canteen';
import { fillDefibrillators } from './defibrillators';
import { fillDocuments } from './documents';
import { fillEvents } from './events';
import { fillFamily } from './family';
import { fillIdeas } from './ideas';
import { fillNews } from './news';
import { fillNotices } from './notices';
import { fillNumbers } from './numbers';
import { fillOfficials } from './officials';
import { fillPlaces } from './places';
import { fillPolls } from './polls';
import { fillProcedures } from './procedures';
import { fillReports } from './reports';
import { fillRequests } from './requests';
import { fillRotas } from './rotas';
import { fillTownInfo } from './townInfo';

const fillers = [
  fillNews,
  fillEvents,
  fillTownInfo,
  fillReports,
  fillDefibrillators,
  fillFamily,
  fillOfficials,
  fillPolls,
  fillAlerts,
  fillPlaces,
  fillNotices,
  fillDocuments,
  fillRotas,
  fillRequests,
  fillCanteen,
  fillProcedures,
  fillNumbers,
  fillIdeas,
];

/** Fills an empty town with invented content, through the API, as its staff and residents would. */
export async function fillTown(demo: Demo): Promise<void> {
  await demo.staff.call(updateTown, { body: DEMO_TOWN });
  await demo.staff.call(addColleague, { body: { email: testLogins.staff, displayName: 'Noor Haddad' } });
  const { revision } = await demo.staff.call(listFeatures);
  const changes = featureKeys.map((key) => ({ key, state: 'on' as const }));
  await demo.staff.call(publishFeatures, { body: { revision, changes } });
  for (const fill of fillers) await fill(demo);
}
