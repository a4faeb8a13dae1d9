import { pollStatus } from '@belfry/core/polls/rules';
import { staffPolls } from '@belfry/core/polls/staffApi';
import { addDays, dayOf, instantAt } from '@belfry/core/time/days';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { DateTimeField } from '@/components/form/DateFields';
import { TextField } from '@/components/form/TextField';
import { Pill } from '@/components/Pill';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { ImportExport } from '@/components/staff/imports/ImportExport';
import { useFormats, useTown } from '@/hooks/useConfig';
import { useNow } from '@/hooks/useNow';
import { useStrings } from '@/hooks/useStrings';
import { ResultBars } from '../ResultBars';
import { OptionFields } from './OptionFields';
import { pollStaffStrings } from './strings';

const USUAL_DAYS_OPEN = 14;
const USUAL_CLOSING = '20:00';
const tones = { planned: 'warning', open: 'good', closed: 'neutral' } as const;

export function PollsEditor(): ReactNode {
  const t = useStrings(pollStaffStrings);
  const formats = useFormats();
  const { timeZone } = useTown();
  const now = useNow();
  const closesAt = instantAt(addDays(dayOf(now, timeZone), USUAL_DAYS_OPEN), USUAL_CLOSING, timeZone);
  return (
    <ContentEditor
      resource={staffPolls}
      toolbar={<ImportExport feature="polls" only="export" />}
      texts={{
        add: t('add'),
        empty: t('empty'),
        emptyHint: t('emptyHint'),
        deleteWarning: t('deleteWarning'),
      }}
      row={(poll) => ({
        title: poll.question,
        subtitle: `${formats.date(poll.opensAt, 'short')} – ${formats.date(poll.closesAt)}`,
        trailing: <Pill tone={tones[pollStatus(poll, now)]} label={t(pollStatus(poll, now))} />,
      })}
      blank={{
        question: '',
        options: [{ label: '' }, { label: '' }],
        maxChoices: 1,
        opensAt: now.toISOString(),
        closesAt: closesAt.toISOString(),
      }}
      fields={(form, poll) => (
        <>
          <TextField form={form} name="question" label={t('question')} />
          {poll && poll.results.voters > 0 ? (
            <>
              <ResultBars results={poll.results} maxChoices={poll.maxChoices} />
              <Banner tone="neutral" icon="lock-closed-outline" text={t('locked')} />
            </>
          ) : (
            <OptionFields form={form} />
          )}
          <DateTimeField form={form} name="opensAt" label={t('opensAt')} />
          <DateTimeField form={form} name="closesAt" label={t('closesAt')} defaultTime={USUAL_CLOSING} />
        </>
      )}
    />
  );
}
