import type { ServerModule } from '../module';

export const numbersModule: ServerModule = {};
