import type { User } from '@belfry/core/auth/api';
import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import type { Localized } from '@belfry/core/i18n/language';
import type { AdminCommand } from './admin/command';
import type { Context, Runtime } from './context';
import type { Route } from './http/route';
import type { Exporter } from './imports/exporter';
import type { Importer } from './imports/importer';
import type { Job } from './jobs/job';

/** What the catalogue tells staff about a feature before they switch it on or off. */
export interface FeatureReadiness {
  /** How many items staff have put in. Null when the feature needs none. */
  contentCount: number | null;
  /** What else it lacks: "No payment processor". */
  missing?: Localized[];
  /** What switching it off would touch: "3 messages are still unanswered". */
  openWork?: Localized[];
}

export type ByFeature<Value> = Partial<Record<FeatureKey, Value>>;

/** All that one feature or engine adds to the server. */
export interface ServerModule {
  routes?: readonly Route[];
  jobs?: readonly Job[];
  commands?: readonly AdminCommand[];
  importers?: readonly Importer[];
  exporters?: readonly Exporter[];
  readiness?(context: Context): Promise<ByFeature<FeatureReadiness>>;
  /** How many items wait for staff: the console's badges. */
  workload?(context: Context): Promise<ByFeature<number>>;
  /** Removes the personal data that a device left ("Erase my data"). All modules do so in one transaction. */
  eraseDevice?(context: Context, deviceId: string): Promise<void>;
  /** Removes or detaches an account's data just before the account is deleted. It may refuse. */
  eraseUser?(context: Context, user: User): Promise<void>;
  /** Starts work that lasts as long as the process, and returns how to stop it. */
  start?(runtime: Runtime): () => Promise<void>;
}
