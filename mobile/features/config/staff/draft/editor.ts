import {
  applyEdits,
  editsBetween,
  isStale,
  type Draft,
  type Edits,
  type LatestRevisions,
  type Setup,
} from '@belfry/core/config/changes';
import { isSame } from '@belfry/core/config/compare';
import { describeChanges, type Difference } from '@belfry/core/config/describe';
import { createContext, useContext, useState } from 'react';
import { useNow } from '@/hooks/useNow';
import { useLanguage } from '@/store/languageStore';
import { useKeptDraft, type KeptDraft } from './draft.service';

export interface Editor extends Pick<KeptDraft, 'draft' | 'retrySaving'> {
  now: Date;
  published: Setup & LatestRevisions;
  /** What publishing the draft would make of it. */
  edited: Setup;
  differences: Difference[];
  /** Someone has published since the draft was started. */
  overtaken: boolean;
  /** Changes when `edited` does for another reason than an edit, so that forms start afresh. */
  edition: string;
  /** A field on screen has an error, so the draft does not say what the clerk means. */
  mistaken: boolean;
  setMistaken(mistaken: boolean): void;
  edit(edits: Partial<Edits>): void;
  discard(): void;
  /** Carries the draft over to the latest revision. */
  catchUp(): void;
}

const NO_EDITS: Edits = { changes: [] };

export function useEditorOf(published: Editor['published'], stored: Draft | null): Editor {
  const now = useNow();
  const language = useLanguage();
  const [discards, setDiscards] = useState(0);
  const [mistaken, setMistaken] = useState(false);
  const { revision } = published;
  const { change, retrySaving, ...kept } = useKeptDraft(stored ?? { ...NO_EDITS, revision });

  /** Without what is true already. A draft that can overwrite nothing moves on to the latest revision. */
  function draftOf(wanted: Setup, startedAt: number): Draft {
    const edits = editsBetween(published, wanted, now);
    const stale = !isSame(edits, NO_EDITS) && isStale(startedAt, !!edits.town, published);
    return { ...edits, revision: stale ? startedAt : revision };
  }

  const edited = applyEdits(published, kept.draft, now);
  const draft = draftOf(edited, kept.draft.revision);
  return {
    now,
    published,
    edited,
    draft,
    retrySaving,
    mistaken,
    setMistaken,
    differences: describeChanges(published, edited, now, language),
    overtaken: draft.revision !== revision,
    edition: `${revision}.${discards}`,
    edit: (edits) =>
      change((latest) =>
        draftOf(
          applyEdits(applyEdits(published, latest, now), { ...NO_EDITS, ...edits }, now),
          draft.revision,
        ),
      ),
    catchUp: () => change(() => ({ ...draft, revision })),
    discard() {
      change(() => ({ ...NO_EDITS, revision }));
      setDiscards(discards + 1);
    },
  };
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('This screen needs a Workbench above it.');
  return editor;
}
