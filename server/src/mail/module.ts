import type { ServerModule } from '../module';
import { sendMail } from './outbox';

export const mailModule: ServerModule = { jobs: [sendMail] };
