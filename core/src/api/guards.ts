import type { Role } from '../auth/api';
import { availabilityOf, type Availability, type Viewer } from '../config/availability';
import { settingIn, type FeatureSetting } from '../config/featureSetting';
import { worksInEveryState, type Access, type Endpoint } from './endpoint';
import { Refusal } from './refusal';

/** Refuses a caller who lacks what the route asks for. `role` is null for a guest. */
export function requireAccess(access: Access, role: Role | null, hasDevice: boolean): void {
  if ((access === 'user' || access === 'staff') && role === null) {
    throw new Refusal(401, 'signed_out', {
      en: 'Sign in to continue.',
      fr: 'Connectez-vous pour continuer.',
    });
  }
  if (access === 'staff' && role !== 'staff') {
    throw new Refusal(403, 'staff_only', {
      en: 'Only town staff can do this.',
      fr: 'Seul le personnel de la mairie peut faire cela.',
    });
  }
  if (access === 'device' && !hasDevice) {
    throw new Refusal(400, 'device_required', {
      en: 'Send a UUID in the X-Device-Id header.',
      fr: 'Envoyez un UUID dans l’en-tête X-Device-Id.',
    });
  }
}

/** Refuses a request to a feature that is off or paused for its caller. */
export function requireAvailable(available: Availability, pauseReason?: string | null): void {
  if (available === 'on' || available === 'preview') return;
  if (available === 'paused') {
    const reason = pauseReason ? ` ${pauseReason}` : '';
    throw new Refusal(423, 'feature_paused', {
      en: `This service is paused.${reason}`,
      fr: `Ce service est en pause.${reason}`,
    });
  }
  throw new Refusal(404, 'feature_off', {
    en: 'The town does not offer this service at the moment.',
    fr: 'La commune ne propose pas ce service pour le moment.',
  });
}

/** Holds a route to its feature's state. `inPath` is the feature that an engine's route names. */
export function requireFeature(
  route: Endpoint,
  inPath: string | undefined,
  features: readonly FeatureSetting[],
  viewer: Viewer,
): void {
  if (worksInEveryState(route)) return;
  const setting = settingIn(features, (route.feature === '{feature}' ? inPath : route.feature) ?? '');
  requireAvailable(availabilityOf(setting, viewer), setting?.pauseReason);
}
