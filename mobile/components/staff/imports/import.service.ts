import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import { MEGABYTE } from '@belfry/core/files/api';
import {
  exportList,
  getImportProgress,
  IMPORT_MAX_BYTES,
  importFile,
  type ImportProgress,
  type ImportReport,
} from '@belfry/core/imports/staffApi';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApi } from '@/hooks/useApi';
import { request } from '@/services/api';
import { ApiError } from '@/services/apiError';
import { downloadFrom } from '@/services/files/download';
import type { LocalFile } from '@/services/files/localFile';
import { refreshAll } from '@/services/queryClient';
import { newUuid } from '@/services/uuid';
import { staffKitStrings } from '../strings';

export interface List {
  feature: FeatureKey;
  /** Which of the feature's lists is exported, when it has several. An import goes by the file's columns. */
  kind?: string;
}

export const downloadList = ({ feature, kind }: List): Promise<void> =>
  downloadFrom(exportList, { params: { featureKey: feature }, query: { kind } }, `${kind ?? feature}.csv`);

interface Choices {
  answers: Record<string, string>;
  columns: Record<string, number>;
}

export interface Import {
  /** The latest preview, or the result once `done`. */
  report: ImportReport | undefined;
  done: boolean;
  applying: boolean;
  /** While a request is under way: what share of the file has been sent, then how far the server is. */
  progress: (ImportProgress & { sent: number }) | null;
  error: Error | null;
  answer(key: string, value: string): void;
  setColumn(key: string, column: number): void;
  previewAgain(): void;
  apply(): void;
}

/** Answers after which the file has other columns, or the list other fields. */
const STARTS_AFRESH = ['kind', 'sheet'];

const NOT_BEGUN: ImportProgress = { step: 'reading', done: 0, total: 0 };
const ASK_EVERY = 500;

function useServerProgress(run = '', enabled: boolean): ImportProgress {
  const { data } = useApi(
    getImportProgress,
    { params: { id: run } },
    { enabled, refetchInterval: ASK_EVERY },
  );
  return data?.progress ?? NOT_BEGUN;
}

/** Previews a file, again after each of the clerk's choices, and applies it when asked. */
export function useImport(feature: FeatureKey, file: LocalFile): Import {
  const [choices, setChoices] = useState<Choices>({ answers: {}, columns: {} });
  const [report, setReport] = useState<ImportReport>();
  const [sent, setSent] = useState(0);

  const { mutate, variables, isPending, isSuccess, error } = useMutation({
    async mutationFn({ dryRun, run, answers, columns }: Choices & { dryRun: boolean; run: string }) {
      if (file.size > IMPORT_MAX_BYTES)
        throw new ApiError('refused', staffKitStrings()('tooLarge', { size: IMPORT_MAX_BYTES / MEGABYTE }));
      setSent(0);
      const query = {
        run,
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
  useEffect(
    () => mutate({ ...choices, dryRun: true, run: newUuid() }, { onSuccess: setReport }),
    [mutate, choices],
  );
  const start = (dryRun: boolean): void =>
    mutate({ ...choices, dryRun, run: newUuid() }, { onSuccess: setReport });
  const rows = useServerProgress(variables?.run, isPending);

  return {
    report,
    error,
    done: isSuccess && !variables.dryRun,
    applying: isPending && !variables.dryRun,
    progress: isPending ? { ...rows, sent } : null,
    answer: (key, value) =>
      setChoices(({ answers, columns }) => {
        if (!STARTS_AFRESH.includes(key)) return { answers: { ...answers, [key]: value }, columns };
        return { answers: { ...(answers.kind && { kind: answers.kind }), [key]: value }, columns: {} };
      }),
    setColumn: (key, column) =>
      setChoices(({ answers, columns }) => ({ answers, columns: { ...columns, [key]: column } })),
    previewAgain: () => start(true),
    apply: () => start(false),
  };
}
