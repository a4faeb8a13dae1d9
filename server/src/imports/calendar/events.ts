import type { Position } from '@belfry/core/geo/distance';
import { compile } from 'html-to-text';
import ICAL from 'ical.js';
import { cleanText, oneLine } from '../cells/text';
import { readWebAddress } from '../cells/values';
import type { Block } from '../files/calendar';

// Many calendars write DTSTART:20270131 and leave out VALUE=DATE.
ICAL.design.strict = false;

export const parseBlock = ({ text }: Block): ICAL.Component => ICAL.Component.fromString(text);

/** What an event says, apart from when it is. */
export interface Details {
  /** The same for all occurrences of an event. It may be empty. */
  uid: string;
  summary: string;
  description: string;
  location: string;
  categories: string[];
  url: string | null;
  position: Position | null;
  isPrivate: boolean;
}

const htmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: false } },
    { selector: 'img', format: 'skip' },
  ],
});

/** Google Calendar writes its descriptions in HTML. */
const plain = (text: string): string =>
  /<br ?\/?>|<\/[a-z]+>/i.test(text) ? cleanText(htmlToText(text)) : text;

export function detailsOf(event: ICAL.Component): Details {
  const text = (name: string): string => cleanText(String(event.getFirstPropertyValue(name) ?? ''));
  const [lat, lng] = (event.getFirstPropertyValue('geo') ?? []) as unknown as number[];
  return {
    uid: oneLine(text('uid')),
    summary: oneLine(text('summary')),
    description: plain(text('description')),
    location: oneLine(text('location')),
    categories: event
      .getAllProperties('categories')
      .flatMap((property) => property.getValues().map((value) => oneLine(cleanText(String(value)))))
      .filter(Boolean),
    isPrivate: /^(private|confidential)$/i.test(text('class')),
    url: readWebAddress(text('url')) ?? null,
    position: typeof lat === 'number' && typeof lng === 'number' && (lat || lng) ? { lat, lng } : null,
  };
}
