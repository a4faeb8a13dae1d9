import { requestsManifest, type RequestsKey } from '@belfry/core/requests/features';
import { staffOffers } from '@belfry/core/requests/staffApi';
import type { ReactNode } from 'react';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { useSection } from '@/components/staff/section';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { requestsStaffStrings } from './strings';

/** Its place below /staff/<feature>. */
export const OFFERS = 'offers';

export function OffersEditor({ feature, toolbar }: { feature: RequestsKey; toolbar: ReactNode }): ReactNode {
  const t = useStrings(requestsStaffStrings);
  const language = useLanguage();
  const { icon } = useSection();
  const { kind, texts } = requestsManifest(feature);
  return (
    <ContentEditor
      resource={staffOffers}
      scope={{ feature }}
      at={[OFFERS]}
      toolbar={toolbar}
      texts={{
        add: texts.addOffer[language],
        empty: texts.noOffers[language],
        emptyHint: t('offersHint'),
        deleteWarning: t('deleteWarning'),
      }}
      row={({ name, place }) => ({ icon, title: name, subtitle: place })}
      blank={{ name: '', description: '', place: '', hours: '', price: '', instructions: '', capacity: null }}
      fields={(form) => (
        <>
          <TextField form={form} name="name" label={t('name')} />
          <TextField form={form} name="description" kind="text" label={t('description')} optional />
          <TextField form={form} name="place" label={t('place')} optional />
          <TextField form={form} name="hours" label={t('hours')} optional />
          {kind === 'hire' && <NumberField form={form} name="capacity" label={t('capacity')} optional />}
          <TextField form={form} name="price" label={t('price')} optional />
          <TextField
            form={form}
            name="instructions"
            kind="text"
            label={texts.instructions[language]}
            optional
          />
        </>
      )}
    />
  );
}
