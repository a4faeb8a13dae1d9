import { rotasManifestOf, type RotasKey } from '@belfry/core/rotas/api';
import type { ReactNode } from 'react';
import { useSection } from '@/components/staff/section';
import { SectionTabs } from '@/components/staff/SectionTabs';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { ChangesEditor } from './ChangesEditor';
import { RotasEditor } from './RotasEditor';
import { rotasStaffStrings } from './strings';
import { ZonesEditor } from './ZonesEditor';

export function RotasSection(): ReactNode {
  const t = useStrings(rotasStaffStrings);
  const language = useLanguage();
  const { key, path } = useSection();
  const feature = key as RotasKey;
  const { shape, texts } = rotasManifestOf(feature);
  const rotas = { value: 'rotas', label: texts.rotas[language], Editor: RotasEditor };
  const lists = [
    rotas,
    ...(shape === 'rounds' ? [{ value: 'zones', label: t('zones'), Editor: ZonesEditor }] : []),
    { value: 'changes', label: t('changes'), Editor: ChangesEditor },
  ];
  const { value, Editor } = lists.find((list) => list.value === path[0]) ?? rotas;
  return <Editor scope={{ feature }} at={[value]} toolbar={<SectionTabs tabs={lists} />} />;
}
