import type { Language } from '../i18n/language';
import { daysBetween, type Day } from '../time/days';
import { formatsFor } from '../time/formats';
import type { Notice } from './api';
import type { NoticeKind } from './manifest';

const phases = ['current', 'planned', 'settled'] as const;
export type Phase = (typeof phases)[number] | 'expired';

export function phaseOf(notice: Notice, { settledBy }: NoticeKind, today: Day): Phase {
  if (notice.endsOn < today) return 'expired';
  if (today < notice.startsOn) return 'planned';
  return settledBy && notice.attributes[settledBy] === true ? 'settled' : 'current';
}

const orders: Record<NoticeKind['order'], (one: Notice, other: Notice) => number> = {
  startingFirst: (one, other) => daysBetween(other.startsOn, one.startsOn),
  endingFirst: (one, other) => daysBetween(other.endsOn, one.endsOn),
  newestFirst: (one, other) => daysBetween(one.startsOn, other.startsOn),
};

export type ShownNotice = Notice & { phase: (typeof phases)[number] };

/** What residents see today, in order. The phone applies it too, so that a list kept offline still expires. */
export const shownNotices = (notices: readonly Notice[], kind: NoticeKind, today: Day): ShownNotice[] =>
  phases
    .filter((phase) => kind.headings[phase])
    .flatMap((phase) =>
      notices
        .filter((notice) => phaseOf(notice, kind, today) === phase)
        .sort(orders[kind.order])
        .map((notice) => ({ ...notice, phase })),
    );

/** "4 Jan to 12 Feb". The year shows only when it is not this one. */
export function periodText(
  { startsOn, endsOn }: Notice,
  kind: NoticeKind,
  today: Day,
  language: Language,
): string {
  const written = (day: Day): string =>
    formatsFor(language, 'UTC').day(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'long');
  return kind.period(written(startsOn), written(endsOn))[language];
}
