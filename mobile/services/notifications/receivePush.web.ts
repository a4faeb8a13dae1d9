import type { ReceivePush } from './types';

/** The relay reaches phones only. In a browser, alerts show on Home and under Updates. */
export const receivePush: ReceivePush | undefined = undefined;
