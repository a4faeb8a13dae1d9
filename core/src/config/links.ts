import { isFeatureKey } from '../catalogue/catalogue';

/** A link tile is set like a feature, under a key that the console makes up. */
export const isLinkKey = (key: string): boolean => /^link-[\da-z-]{1,36}$/.test(key);

export const isTileKey = (key: string): boolean => isFeatureKey(key) || isLinkKey(key);

export const LINK_SCHEMES = /^(https:\/\/|tel:)/;

export const isPhoneLink = (url: string): boolean => url.startsWith('tel:');

/** A link as people write it: a site's address, or a phone number. */
export const writtenLink = (url: string): string =>
  isPhoneLink(url) ? url.slice('tel:'.length).replace(/-/g, ' ') : url;

/** The site's name alone, or the phone number. */
export const shortLink = (url: string): string => writtenLink(url).replace(/^https:\/\/([^/?#]+).*/, '$1');
