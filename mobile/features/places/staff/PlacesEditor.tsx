import { describeValues, iconOfValues } from '@belfry/core/attributes/describe';
import { placesManifestOf, type placeFields, type PlacesKey } from '@belfry/core/places/api';
import type { PlacesManifest } from '@belfry/core/places/manifest';
import { placeInputOf, staffPlaces } from '@belfry/core/places/staffApi';
import { useMemo, type ReactNode } from 'react';
import { AttributeFields } from '@/components/attributes/AttributeFields';
import { PositionField } from '@/components/form/PositionField';
import { TextField } from '@/components/form/TextField';
import { iconNamed } from '@/components/Icon';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { ImportExport } from '@/components/staff/imports/ImportExport';
import { useSection } from '@/components/staff/section';
import type { FormOf } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { placesStaffStrings } from './strings';
import { ClosureFields, HoursFields } from './TimetableFields';

function PlaceFields({
  form,
  manifest,
}: {
  form: FormOf<typeof placeFields>;
  manifest: PlacesManifest;
}): ReactNode {
  const t = useStrings(placesStaffStrings);
  return (
    <>
      <TextField form={form} name="name" label={t('name')} />
      <AttributeFields form={form} attributes={manifest.attributes} />
      <TextField form={form} name="description" kind="text" label={t('description')} optional />
      <TextField form={form} name="address" label={t('address')} optional={manifest.mayBeNowhere} />
      <PositionField form={form} label={t('position')} hint={t('positionHint')} optional />
      <TextField form={form} name="phone" kind="phone" label={t('phone')} optional />
      <TextField form={form} name="email" kind="email" label={t('email')} optional />
      <TextField form={form} name="website" kind="url" label={t('website')} optional />
      {manifest.hours !== 'none' && (
        <>
          <HoursFields form={form} mayBeMonthly={manifest.hours === 'sessions'} />
          <ClosureFields form={form} />
        </>
      )}
    </>
  );
}

export function PlacesEditor(): ReactNode {
  const t = useStrings(placesStaffStrings);
  const language = useLanguage();
  const feature = useSection().key as PlacesKey;
  const manifest = placesManifestOf(feature);
  const { attributes, texts, icon } = manifest;
  // The form checks what the server will: the rules of this feature, and not only those of all places.
  const resource = useMemo(
    () => ({ ...staffPlaces, create: { ...staffPlaces.create, body: placeInputOf(manifest) } }),
    [manifest],
  );
  return (
    <ContentEditor
      resource={resource}
      scope={{ feature }}
      toolbar={<ImportExport feature={feature} />}
      texts={{ add: texts.add[language], empty: texts.empty[language], emptyHint: t('emptyHint') }}
      row={(place) => ({
        title: place.name,
        icon: iconNamed(iconOfValues(attributes, place.attributes) ?? icon),
        subtitle: [
          describeValues(attributes, place.attributes, language)
            .find(({ attribute }) => 'choices' in attribute)
            ?.words.join(', '),
          place.address ?? (place.lat !== null && `${place.lat}, ${place.lng}`),
        ],
      })}
      blank={{ name: '', address: '', lat: null, lng: null, hours: [], closures: [], attributes: {} }}
      fields={(form) => <PlaceFields form={form} manifest={manifest} />}
    />
  );
}
