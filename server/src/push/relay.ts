import type { Note, PushPlatform } from '@belfry/core/notifications/api';

/** One text for some devices of one platform. */
export interface Push {
  platform: PushPlatform;
  tokens: string[];
  note: Note;
  /** A phone that stays out of reach until then never shows it. */
  expiresAt: Date;
}

export interface PushOutcome {
  deadTokens: string[];
  /** Why some living devices were missed. They are not tried again, since the others have it. */
  problem?: string;
}

/** Nothing was delivered, as far as can be told. Staff read the message, so it holds no token. */
export class PushFailed extends Error {}

export interface PushRelay {
  /** Hands a batch over in one request. When this throws, the batch is tried again. */
  send(pushes: readonly Push[]): Promise<PushOutcome>;
}
