import { isPhoneLink, writtenLink } from '@belfry/core/config/links';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { commonStrings } from '@/constants/strings';
import { showProblem } from './toast';

/** Opens a site, or another app, and leaves this one where it is. */
export function openLink(url: string): void {
  if (Platform.OS === 'web' && url.startsWith('http')) window.open(url, '_blank', 'noopener');
  else openURL(url).catch(() => showProblem(commonStrings()('cannotOpen')));
}

export const call = (phone: string): void =>
  openLink(`tel:${phone.replace('(0)', '').replace(/[^\d+]/g, '')}`);

/** Opens one of the town's links: a site or a phone number. */
export const followLink = (url: string): void => (isPhoneLink(url) ? call(writtenLink(url)) : openLink(url));
