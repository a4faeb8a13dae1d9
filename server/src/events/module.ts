import type { ServerModule } from '../module';

export const eventsModule: ServerModule = {};
