import { tz } from '@date-fns/tz';
import { subMonths } from 'date-fns/subMonths';
import type { Town } from '../config/town';

/** What was closed before this moment may no longer hold personal data. */
export const retentionStart = ({ now, town }: { now: Date; town: Town }): Date =>
  new Date(subMonths(now, town.retentionMonths, { in: tz(town.timeZone) }).getTime());
