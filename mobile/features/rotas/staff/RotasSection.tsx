import { rotasManifestOf, type RotasKey } from '@belfry/core/rotas/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Segmented } from '@/components/Segmented';
import { useSection } from '@/components/staff/section';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { ChangesEditor } from './ChangesEditor';
import { RotasEditor } from './RotasEditor';
import { rotasStaffStrings } from './strings';
import { ZonesEditor } from './ZonesEditor';

export function RotasSection(): ReactNode {
  const t = useStrings(rotasStaffStrings);
  const language = useLanguage();
  const { key, title, path } = useSection();
  const feature = key as RotasKey;
  const { shape, texts } = rotasManifestOf(feature);
  const rotas = { value: 'rotas', label: texts.rotas[language], Editor: RotasEditor };
  const lists = [
    rotas,
    ...(shape === 'rounds' ? [{ value: 'zones', label: t('zones'), Editor: ZonesEditor }] : []),
    { value: 'changes', label: t('changes'), Editor: ChangesEditor },
  ];
  const { value, Editor } = lists.find((list) => list.value === path[0]) ?? rotas;
  const tabs = (
    <Segmented
      label={title}
      options={lists}
      value={value}
      onChange={(list) => router.setParams({ path: [key, list] })}
    />
  );
  return <Editor scope={{ feature }} at={[value]} toolbar={tabs} />;
}
