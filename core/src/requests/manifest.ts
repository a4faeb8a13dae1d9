import type { FeatureManifest } from '../catalogue/manifest';
import type { Localized } from '../i18n/language';

/**
 * How time is asked for:
 * - `appointment`: the resident names times that suit them, and staff fix one;
 * - `hire`: the resident names a period, and has the thing to themselves for all of it.
 */
export type RequestKind = 'appointment' | 'hire';

/** An offer is what residents ask for: a service, a hall. */
export interface RequestsManifest extends FeatureManifest {
  engine: 'requests';
  kind: RequestKind;
  /** The letter of its references: A-2027-0042. */
  refPrefix: string;
  texts: Record<'offers' | 'noOffers' | 'addOffer' | 'ask' | 'instructions', Localized>;
}

export const defineRequests = <const Manifest extends RequestsManifest>(manifest: Manifest): Manifest =>
  manifest;

export const requesterData: FeatureManifest['personalData'] = [
  {
    what: {
      en: 'Your name, e-mail address and request, and your phone number if you give it',
      fr: 'Votre nom, votre adresse e-mail et votre demande, et votre téléphone si vous l’indiquez',
    },
    why: {
      en: 'So that the town hall can answer you. Erasing them cancels what is still to come.',
      fr: 'Pour que la mairie puisse vous répondre. Les effacer annule ce qui est encore à venir.',
    },
  },
];
