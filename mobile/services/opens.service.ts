import { countOpen } from '@belfry/core/config/api';
import { isPhoneLink, writtenLink } from '@belfry/core/config/links';
import { markOpened } from '@belfry/core/home/layout';
import { currentAvailability } from '@/hooks/useConfig';
import { changeLayout } from '@/hooks/useHomeLayout';
import { request } from './api';
import { call, openLink } from './links';

/** Takes the New mark off a tile and adds to the town's total, which is not worth an error or a second try. */
export function noteOpened(feature: string): void {
  changeLayout((layout) => markOpened(layout, feature));
  if (currentAvailability(feature) === 'on')
    request(countOpen, { params: { feature } }).catch(() => undefined);
}

/** Opens one of the town's links: a site or a phone number. */
export const followLink = (url: string): void => (isPhoneLink(url) ? call(writtenLink(url)) : openLink(url));
