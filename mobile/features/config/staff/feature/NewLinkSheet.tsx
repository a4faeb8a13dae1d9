import { choicesFor, choicesOf } from '@belfry/core/config/choices';
import { defaultSettingOf } from '@belfry/core/config/featureSetting';
import type { ReactNode } from 'react';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet } from '@/components/Sheet';
import { useApiForm } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { newUuid } from '@/services/uuid';
import { useEditor } from '../draft/editor';
import { featureStrings } from './strings';
import { TileFields } from './TileFields';

const NEW_LINK = 'link-new';

export function NewLinkSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useStrings(featureStrings);
  const { edit } = useEditor();
  const form = useApiForm({
    schema: choicesFor(NEW_LINK),
    initial: { ...choicesOf(defaultSettingOf(NEW_LINK)), state: 'on' },
    draft: { key: NEW_LINK },
    async onSubmit(link) {
      edit({ changes: [{ ...link, key: `link-${newUuid()}` }] });
      onClose();
    },
  });
  return (
    <Sheet title={t('newLink')} onClose={onClose}>
      <TileFields form={form} isLink />
      <SubmitButton form={form} label={t('addToDraft')} />
    </Sheet>
  );
}
