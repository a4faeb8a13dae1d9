import type { Draft } from '@belfry/core/config/changes';
import { settingIn } from '@belfry/core/config/featureSetting';
import {
  getDraft,
  listInsights,
  publishFeatures,
  saveDraft,
  type Insight,
} from '@belfry/core/config/staffApi';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '@/hooks/useApi';
import { useOnline } from '@/hooks/useOnline';
import { request } from '@/services/api';
import { queryClient, refreshAll } from '@/services/queryClient';
import { showDone } from '@/services/toast';
import { readDraft, useUnsavedDrafts, writeDraft } from '@/store/draftStore';

/** Where the draft waits, in memory, until the server has it. */
const place = { key: 'configuration' };
/** Saving and publishing take turns, so that a late save cannot bring a published draft back. */
const scope = { id: place.key };

const unsavedDraft = (): Draft | undefined => readDraft(place) as Draft | undefined;

async function saveLatest(): Promise<void> {
  const draft = unsavedDraft();
  if (!draft) return;
  await request(saveDraft, { body: draft });
  const stored = { queryKey: [getDraft.path] };
  await queryClient.cancelQueries(stored);
  queryClient.setQueriesData(stored, { draft });
  if (unsavedDraft() === draft) writeDraft(place, undefined);
}

export interface KeptDraft {
  draft: Draft;
  change(change: (latest: Draft) => Draft): void;
  /** Set while the server has failed to take the latest change. */
  retrySaving: (() => void) | undefined;
}

/** The clerk's draft: a change shows at once, and goes to the server behind it. */
export function useKeptDraft(stored: Draft): KeptDraft {
  const draft = useUnsavedDrafts(unsavedDraft) ?? stored;
  const { mutate: save, isError } = useMutation({ mutationFn: saveLatest, scope });
  const online = useOnline();
  useEffect(() => (online ? save() : undefined), [online, save]);
  return {
    draft,
    change(change) {
      writeDraft(place, change(unsavedDraft() ?? draft));
      save();
    },
    retrySaving: isError ? () => save() : undefined,
  };
}

export const usePublishing = (done: string): UseMutationResult<void, Error, Draft> =>
  useMutation({
    scope,
    mutationFn: async (draft: Draft) => {
      // The server forgets the draft that it holds only if that is the one published.
      writeDraft(place, draft);
      await saveLatest();
      await request(publishFeatures, { body: draft });
    },
    onSuccess: () => showDone(done),
    onSettled: refreshAll,
  });

export function useInsights(): (key: string) => Insight | undefined {
  const insights = useApi(listInsights).data?.items ?? [];
  return (key) => settingIn(insights, key);
}
