import type { ReactNode } from 'react';
import { commonStrings } from '@/constants/strings';
import { useApiAction } from '@/hooks/useApi';
import { useApiForm } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { send, type LooseInput } from '@/services/api';
import { showDone } from '@/services/toast';
import { confirm } from '@/store/confirmStore';
import { writeDraft } from '@/store/draftStore';
import { Button } from '../Button';
import { DiscardButton } from '../form/DiscardButton';
import { SubmitButton } from '../form/SubmitButton';
import { Inline } from '../Layout';
import {
  draftKeyOf,
  NEW_ITEM,
  type EditorProps,
  type ItemIn,
  type Resource,
  type ValuesIn,
} from './editorProps';
import { useSection } from './section';
import { staffKitStrings } from './strings';

/** The form of a ContentEditor, for one item or a new one. */
export function ContentForm<R extends Resource>({
  editor,
  item,
}: {
  editor: EditorProps<R>;
  item?: ItemIn<R>;
}): ReactNode {
  const { scope, at = [], blank, toValues, fields, row, texts } = editor;
  const resource: Resource = editor.resource;
  const t = useStrings(staffKitStrings);
  const common = useStrings(commonStrings);
  const section = useSection();
  const target: LooseInput = { params: { ...scope, id: item?.id } };
  const draft = { key: draftKeyOf(editor, item?.id ?? NEW_ITEM) };

  const form = useApiForm<R['create']['body']>({
    schema: resource.create.body,
    initial: item ? (toValues?.(item) ?? (item as ValuesIn<R>)) : blank,
    draft,
    async onSubmit(body, idempotencyKey) {
      await send(item ? resource.update : resource.create, { ...target, body, idempotencyKey });
      showDone(common('saved'));
      section.close(...at);
    },
  });

  const removal = useApiAction(resource.remove, {
    done: common('deleted'),
    onSuccess() {
      writeDraft(draft, undefined);
      section.close(...at);
    },
  });

  async function remove(name: string): Promise<void> {
    const body = texts.deleteWarning ?? t('deleteBody');
    if (
      await confirm({ title: t('deleteTitle', { name }), body, action: common('delete'), destructive: true })
    )
      removal.mutate(target);
  }

  return (
    <>
      {fields(form, item)}
      <SubmitButton form={form} label={common('save')} />
      <Inline wrap spread>
        {item && (
          <Button
            kind="danger"
            icon="trash-outline"
            label={common('delete')}
            busy={removal.isPending}
            onPress={() => remove(row(item).title)}
          />
        )}
        <DiscardButton form={form} what="changes" />
      </Inline>
    </>
  );
}
