import { API_PREFIX, pathOf } from '@belfry/core/api/endpoint';
import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import { MEGABYTE } from '@belfry/core/files/api';
import { exportList, IMPORT_MAX_BYTES, importFile, type ImportReport } from '@belfry/core/imports/staffApi';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { request } from '@/services/api';
import { ApiError } from '@/services/apiError';
import { download } from '@/services/download';
import type { LocalFile } from '@/services/localFile';
import { refreshAll } from '@/services/queryClient';
import { staffKitStrings } from '../strings';

export interface List {
  feature: FeatureKey;
  /** Which of the feature's lists is exported, when it has several. An import goes by the file's columns. */
  kind?: string;
}

export const downloadList = ({ feature, kind }: List): Promise<void> =>
  download(
    `${API_PREFIX}${pathOf(exportList, { featureKey: feature })}?kind=${kind ?? ''}`,
    `${kind ?? feature}.csv`,
  );

interface Choices {
  answers: Record<string, string>;
  columns: Record<string, number>;
}

export interface Import {
  /** The latest preview, or the result once `done`. */
  report: ImportReport | undefined;
  done: boolean;
  /** While a request is under way: what it is for, and what share of the file has been sent. */
  progress: { step: 'reading' | 'saving'; sent: number } | null;
  error: Error | null;
  answer(key: string, value: string): void;
  setColumn(key: string, column: number): void;
  previewAgain(): void;
  apply(): void;
}

/** Answers after which the file has other columns, or the list other fields. */
const STARTS_AFRESH = ['kind', 'sheet'];

/** Previews a file, again after each of the clerk's choices, and applies it when asked. */
export function useImport(feature: FeatureKey, file: LocalFile): Import {
  const [choices, setChoices] = useState<Choices>({ answers: {}, columns: {} });
  const [report, setReport] = useState<ImportReport>();
  const [sent, setSent] = useState(0);

  const { mutate, variables, isPending, isSuccess, error } = useMutation({
    async mutationFn({ dryRun, answers, columns }: Choices & { dryRun: boolean }) {
      if (file.size > IMPORT_MAX_BYTES)
        throw new ApiError('refused', staffKitStrings()('tooLarge', { size: IMPORT_MAX_BYTES / MEGABYTE }));
      setSent(0);
      const query = {
        dryRun: String(dryRun),
        answers: JSON.stringify(answers),
        columns: JSON.stringify(columns),
      };
      const result = await request(importFile, {
        params: { featureKey: feature },
        query,
        file,
        onProgress: setSent,
      });
      if (!dryRun) void refreshAll();
      return result;
    },
  });
  // Only the latest call's own callback runs, so a slow preview never replaces a newer one.
  useEffect(() => mutate({ ...choices, dryRun: true }, { onSuccess: setReport }), [mutate, choices]);
  const run = (dryRun: boolean): void => mutate({ ...choices, dryRun }, { onSuccess: setReport });

  const applying = variables?.dryRun === false;
  return {
    report,
    error,
    done: applying && isSuccess,
    progress: isPending ? { step: applying ? 'saving' : 'reading', sent } : null,
    answer: (key, value) =>
      setChoices(({ answers, columns }) => {
        if (!STARTS_AFRESH.includes(key)) return { answers: { ...answers, [key]: value }, columns };
        return { answers: { ...(answers.kind && { kind: answers.kind }), [key]: value }, columns: {} };
      }),
    setColumn: (key, column) =>
      setChoices(({ answers, columns }) => ({ answers, columns: { ...columns, [key]: column } })),
    previewAgain: () => run(true),
    apply: () => run(false),
  };
}
