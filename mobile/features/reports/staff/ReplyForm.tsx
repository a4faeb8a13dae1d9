import type { ReportStatus } from '@belfry/core/reports/api';
import { changeReport, LONGEST_NOTE, nextStatuses, type StaffReport } from '@belfry/core/reports/staffApi';
import { useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Inline } from '@/components/Layout';
import { commonStrings } from '@/constants/strings';
import { useApiForm } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { useIsWide } from '@/hooks/useWindow';
import { request } from '@/services/api';
import { refreshAll } from '@/services/queryClient';
import { showDone } from '@/services/toast';
import { confirm } from '@/store/confirmStore';
import { inboxStrings } from './strings';

/** A note, sent alone or with the report's next status. It replaces the note before it. */
export function ReplyForm({ report }: { report: StaffReport }): ReactNode {
  const t = useStrings(inboxStrings);
  const common = useStrings(commonStrings);
  const stretched = !useIsWide() && styles.stretched;
  const wanted = useRef<ReportStatus>(undefined);
  const form = useApiForm({
    schema: changeReport.body,
    initial: { staffNote: '' },
    draft: { key: `reportNote.${report.id}` },
    async onSubmit({ staffNote }) {
      const body = { status: wanted.current, staffNote: staffNote || undefined };
      // After a refusal too: a colleague may have moved the report on.
      await request(changeReport, { params: { id: report.id }, body }).finally(() => void refreshAll());
      form.discardDraft();
      showDone(common('saved'));
    },
  });
  const hasNote = Boolean(useWatch({ control: form.control, name: 'staffNote' })?.trim());

  async function send(status?: (typeof nextStatuses)[ReportStatus][number]): Promise<void> {
    if (status === 'resolved' || status === 'rejected') {
      const title = t(`ask.${status}`, { ref: report.ref });
      if (!(await confirm({ title, body: t('closeBody'), action: t(`to.${status}`) }))) return;
    }
    wanted.current = status;
    form.submit();
  }

  return (
    <>
      <TextField
        form={form}
        name="staffNote"
        kind="text"
        label={t('note')}
        hint={t(report.contactEmail ? 'noteHintMail' : 'noteHint')}
        countTo={LONGEST_NOTE}
        optional
      />
      {form.problem ? <Banner tone="bad" text={form.problem} /> : null}
      <Inline wrap style={styles.actions}>
        <Button
          kind="secondary"
          style={stretched}
          label={t('sendNote')}
          disabled={!hasNote || form.sending}
          onPress={() => send()}
        />
        {nextStatuses[report.status].map((status) => (
          <Button
            key={status}
            kind={status === 'rejected' ? 'danger' : 'primary'}
            style={stretched}
            label={t(`to.${status}`)}
            busy={form.sending}
            onPress={() => send(status)}
          />
        ))}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end' }, stretched: { flexGrow: 1 } });
