import { alertsModule } from './alerts/module';
import { authModule } from './auth/module';
import { canteenModule } from './canteen/module';
import { configModule } from './config/module';
import { defibrillatorsModule } from './defibrillators/module';
import { deliveryModule } from './delivery/module';
import { documentsModule } from './documents/module';
import { eventsModule } from './events/module';
import { familyModule } from './family/module';
import { filesModule } from './files/module';
import { httpModule } from './http/module';
import { ideasModule } from './ideas/module';
import { importsModule } from './imports/module';
import { mailModule } from './mail/module';
import { newsModule } from './news/module';
import { noticesModule } from './notices/module';
import { notificationsModule } from './notifications/module';
import { numbersModule } from './numbers/module';
import { officialsModule } from './officials/module';
import { placesModule } from './places/module';
import { pollsModule } from './polls/module';
import { privacyModule } from './privacy/module';
import { proceduresModule } from './procedures/module';
import { reportsModule } from './reports/module';
import { requestsModule } from './requests/module';
import { rotasModule } from './rotas/module';
import { teamModule } from './team/module';
import { townInfoModule } from './town-info/module';
import type { ServerModule } from './module';

export const modules: readonly ServerModule[] = [
  httpModule,
  mailModule,
  authModule,
  teamModule,
  filesModule,
  configModule,
  notificationsModule,
  deliveryModule,
  alertsModule,
  importsModule,
  privacyModule,
  newsModule,
  eventsModule,
  townInfoModule,
  reportsModule,
  defibrillatorsModule,
  familyModule,
  officialsModule,
  pollsModule,
  placesModule,
  noticesModule,
  documentsModule,
  rotasModule,
  requestsModule,
  canteenModule,
  proceduresModule,
  numbersModule,
  ideasModule,
];
