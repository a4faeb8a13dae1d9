import { z } from 'zod';
import { staffResource } from '../api/resource';
import { attributeValues } from '../attributes/schema';
import { fileUrl } from '../files/api';
import { optionalPosition, wholePosition } from '../geo/fields';
import { endsBeforeItStarts } from '../validation/calendar';
import { day, email, line, optional, says, text, webAddress } from '../validation/fields';
import { notice, noticeFeature } from './api';

export const noticeInput = z
  .object({
    title: line(1, 150),
    body: text(0, 10_000).default(''),
    place: line(0, 200).default(''),
    startsOn: day,
    endsOn: day,
    ...optionalPosition,
    photoUrl: optional(fileUrl),
    link: optional(webAddress),
    email: optional(email),
    attributes: attributeValues,
    /** Alerts residents, where the feature has an alert topic. Each notice does so at most once. */
    sendAlert: z.boolean().default(false),
  })
  .check(wholePosition)
  .refine(({ startsOn, endsOn }) => startsOn <= endsOn, says(endsBeforeItStarts, 'endsOn'));
export type NoticeInput = z.infer<typeof noticeInput>;

const staffNotice = notice.extend({ alertedAt: z.string().nullable() });
export type StaffNotice = z.infer<typeof staffNotice>;

export const staffNotices = staffResource({
  path: '/staff/notices/{feature}',
  feature: '{feature}',
  plural: 'notices',
  scope: { feature: noticeFeature },
  input: noticeInput,
  item: staffNotice,
});
