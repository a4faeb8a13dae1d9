import { languageNames, languages } from '@belfry/core/i18n/language';
import type { ReactNode } from 'react';
import { tabStrings } from '@/components/BottomBar';
import { Chips } from '@/components/Chips';
import { Screen } from '@/components/Screen';
import { Heading, Text } from '@/components/Text';
import { APP_VERSION } from '@/constants/app';
import { useStrings } from '@/hooks/useStrings';
import { extensions } from '@/registry/extensions';
import { chooseLanguage, useLanguage } from '@/store/languageStore';
import { AccountSection } from './AccountSection';
import { settingsStrings } from './strings';

const languageOptions = languages.map((value) => ({ value, label: languageNames[value] }));

export function SettingsScreen(): ReactNode {
  const t = useStrings(settingsStrings);
  const tab = useStrings(tabStrings);
  return (
    <Screen title={tab('settings')} back={false}>
      <Heading>{t('language')}</Heading>
      <Chips
        label={t('language')}
        options={languageOptions}
        value={useLanguage()}
        onChange={chooseLanguage}
      />
      <Heading>{t('account')}</Heading>
      <AccountSection />
      {extensions.map(({ SettingsSection }, index) => SettingsSection && <SettingsSection key={index} />)}
      <Text variant="caption" colour="muted" centred>
        {t('version', { version: APP_VERSION ?? '' })}
      </Text>
    </Screen>
  );
}
