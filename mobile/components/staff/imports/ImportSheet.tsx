import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import type { ImportReport } from '@belfry/core/imports/staffApi';
import type { ReactNode } from 'react';
import { commonStrings } from '@/constants/strings';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { toApiError } from '@/services/apiError';
import type { LocalFile } from '@/services/files/localFile';
import { Banner } from '../../Banner';
import { Button } from '../../Button';
import { Row } from '../../Row';
import { Sheet } from '../../Sheet';
import { ColumnMapping } from './ColumnMapping';
import { useImport } from './import.service';
import { Counts, Details } from './Outcome';
import { Progress } from './Progress';
import { QuestionField } from './QuestionField';
import { importStrings } from './strings';

interface Props {
  feature: FeatureKey;
  file: LocalFile;
  onChooseAnother(): void;
  onClose(): void;
}

const isDecided = ({ questions, fields }: ImportReport): boolean =>
  questions.every(({ answer }) => answer !== null) &&
  fields.every(({ required, column }) => column > 0 || !required);

function ImportSteps({ feature, file, onChooseAnother, onClose }: Props): ReactNode {
  const t = useStrings(importStrings);
  const common = useStrings(commonStrings);
  const formats = useFormats();
  const { report, done, applying, progress, error, ...actions } = useImport(feature, file);
  const outcome = report && !error && isDecided(report) ? report : undefined;
  const count = outcome ? outcome.created + outcome.updated : 0;
  const retry = { label: common('retry'), onPress: actions.previewAgain };

  return (
    <>
      <Row icon="document-text-outline" title={file.name} subtitle={done ? null : t('previewHint')} />
      {error && (
        <Banner
          tone="bad"
          text={error.message}
          action={toApiError(error).kind === 'refused' ? undefined : retry}
        />
      )}
      {done && <Banner tone="good" text={t('imported')} />}
      {report && !done && (
        <>
          {report.questions.map((question) => (
            <QuestionField key={question.key} question={question} onAnswer={actions.answer} />
          ))}
          <ColumnMapping report={report} onChange={actions.setColumn} />
        </>
      )}
      {outcome && <Counts report={outcome} />}
      {outcome?.notes.map((note) => (
        <Banner key={note} text={note} />
      ))}
      {progress && <Progress {...progress} />}
      {outcome && !done && !progress && (
        <Button
          label={t('apply', { count, number: formats.number(count) })}
          disabled={count === 0}
          onPress={actions.apply}
        />
      )}
      {done ? (
        <Button label={common('done')} onPress={onClose} />
      ) : (
        <Button kind="plain" label={t('another')} disabled={applying} onPress={onChooseAnother} />
      )}
      {outcome && <Details report={outcome} />}
    </>
  );
}

/** Another file starts afresh in the same sheet, since iOS cannot swap one modal for another. */
export function ImportSheet(props: Props): ReactNode {
  const t = useStrings(importStrings);
  return (
    <Sheet title={t('title')} onClose={props.onClose}>
      <ImportSteps key={props.file.uri} {...props} />
    </Sheet>
  );
}
