import { summaryOf } from '@belfry/core/catalogue/browse';
import { isFeatureKey } from '@belfry/core/catalogue/catalogue';
import { settingIn } from '@belfry/core/config/featureSetting';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { useSection } from '@/components/staff/section';
import { Text } from '@/components/Text';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { useStatus } from '../catalogue/useStatus';
import { useEditor } from '../draft/editor';
import { DataUse } from './DataUse';
import { FeatureForm } from './FeatureForm';
import { Readiness } from './Readiness';
import { featureStrings } from './strings';

export function FeatureScreen({ featureKey: key }: { featureKey: string }): ReactNode {
  const t = useStrings(featureStrings);
  const language = useLanguage();
  const section = useSection();
  const statusOf = useStatus();
  const { edited, edition, edit } = useEditor();
  const setting = settingIn(edited.features, key);

  function removeLink(): void {
    section.close();
    edit({ changes: [{ key, removed: true }] });
  }

  return (
    <Screen
      title={setting?.names[language] ?? section.title}
      onBack={section.close}
      backInPane
      actions={setting && <Pill {...statusOf(setting)} />}
    >
      {setting ? (
        <>
          <Text colour="neutral">{summaryOf(setting, language)}</Text>
          {isFeatureKey(key) && <Readiness featureKey={key} />}
          <FeatureForm key={edition} setting={setting} />
          {isFeatureKey(key) ? (
            <DataUse featureKey={key} />
          ) : (
            <Button kind="danger" icon="trash-outline" label={t('removeLink')} onPress={removeLink} />
          )}
        </>
      ) : (
        <EmptyState icon="compass-outline" title={t('gone')} />
      )}
    </Screen>
  );
}
