import { z } from 'zod';
import { isFeatureKey, manifestOf } from '../catalogue/catalogue';
import type { FeatureOption } from '../catalogue/manifest';
import { instant, line, phone, says, text, webAddress } from '../validation/fields';
import { tileKey } from './api';
import { isEnabled } from './availability';
import { featureState, type FeatureSetting } from './featureSetting';
import { isLinkKey, isPhoneLink } from './links';

export const PAUSE_REASON_MAX = 300;

function asLink(typed: string): string {
  const number = phone.safeParse(typed.replace(/^tel:/i, '')).data;
  return number ? `tel:${number.replace(/\s+/g, '-')}` : typed.replace(/^https:/i, 'https:');
}

const isAllowedLink = (url: string): boolean =>
  isPhoneLink(url)
    ? phone.safeParse(url.slice('tel:'.length)).success
    : url.startsWith('https://') && webAddress.safeParse(url).success;

const linkWanted = {
  en: 'Enter an address that starts with https://, or a phone number.',
  fr: 'Saisissez une adresse commençant par https://, ou un numéro de téléphone.',
};

/** An https address or a phone number, with or without its `tel:`. Blank is none. */
const link = line(0, 2000)
  .overwrite(asLink)
  .refine((url) => url === '' || isAllowedLink(url), says(linkWanted))
  .nullable();

const names = z.object({ en: line(1, 30), fr: line(1, 30) });

const fields = z.object({
  key: tileKey,
  names,
  icon: z.string().regex(/^[a-z][\da-z-]{1,40}$/),
  state: featureState,
  startsAt: instant.nullable(),
  endsAt: instant.nullable(),
  pauseReason: text(0, PAUSE_REASON_MAX).nullable(),
  pauseLink: link,
  url: link,
  options: z.record(z.string().regex(/^\w{1,50}$/), z.union([z.number(), z.boolean()])),
});
export type FeatureChoices = z.infer<typeof fields>;

/** Any of one feature's choices. An unused `link-…` key adds a link tile. */
export const featureChange = fields.partial().extend({
  key: tileKey,
  names: names.partial().optional(),
  removed: z.literal(true).optional(),
});
export type FeatureChange = z.infer<typeof featureChange>;

export const declaredOptions = (key: string): [string, FeatureOption][] =>
  isFeatureKey(key) ? Object.entries(manifestOf(key).options ?? {}) : [];

const optionValue = (option: FeatureOption): z.ZodNumber | z.ZodBoolean =>
  option.type === 'number' ? z.number().int().min(option.min).max(option.max) : z.boolean();

/** The rules that one feature's choices obey together: in its form, and on the server once a change is applied. */
export const choicesFor = (key: string): z.ZodType<FeatureChoices, FeatureChoices> =>
  fields
    .extend({
      options: z.strictObject(
        Object.fromEntries(declaredOptions(key).map(([name, option]) => [name, optionValue(option)])),
      ),
    })
    .refine(({ url }) => !isLinkKey(key) || url, says(linkWanted, 'url'))
    .refine(
      ({ url }) => isLinkKey(key) || !url,
      says({ en: 'Only a link tile has an address.', fr: 'Seule une tuile de lien a une adresse.' }, 'url'),
    )
    .refine(
      ({ state }) => !isLinkKey(key) || state !== 'paused',
      says({ en: 'A link tile cannot be paused.', fr: 'Un lien ne peut pas être mis en pause.' }, 'state'),
    )
    .refine(
      ({ state, endsAt }) => !endsAt || isEnabled(state),
      says(
        { en: 'Only on and paused can have an end.', fr: 'Seules une activation et une pause ont une fin.' },
        'endsAt',
      ),
    )
    .refine(
      ({ startsAt, endsAt }) => !startsAt || !endsAt || startsAt < endsAt,
      says({ en: 'The end must come after the start.', fr: 'La fin doit venir après le début.' }, 'endsAt'),
    );

export function choicesOf(setting: FeatureSetting): FeatureChoices {
  const { key, names, icon, schedule, pauseReason, pauseLink, url, options } = setting;
  const { state, startsAt, endsAt } = schedule;
  return { key, names, icon, state, startsAt, endsAt, pauseReason, pauseLink, url, options };
}

type Timing = Pick<FeatureChoices, 'state' | 'startsAt' | 'endsAt' | 'pauseReason' | 'pauseLink'>;

/** The choices that go with a state, and so change together. */
export const timingOf = ({ state, startsAt, endsAt, pauseReason, pauseLink }: Timing): Timing => ({
  state,
  startsAt,
  endsAt,
  pauseReason,
  pauseLink,
});
