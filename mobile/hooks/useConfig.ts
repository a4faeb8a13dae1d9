import type { Config, FeatureConfig } from '@belfry/core/config/api';
import { availabilityOf, type Availability } from '@belfry/core/config/availability';
import type { Town } from '@belfry/core/config/town';
import { formatsFor, type Formats } from '@belfry/core/time/formats';
import { createContext, useContext, useMemo } from 'react';
import { iconNamed, type IconName } from '@/components/Icon';
import { APP_VERSION } from '@/constants/app';
import { useLanguage } from '@/store/languageStore';
import { useUser } from '@/store/sessionStore';

interface Provided {
  config: Config;
  now: Date;
  /** Shows what residents get, whoever is signed in. */
  asResident?: boolean;
}

export const ConfigContext = createContext<Provided | null>(null);

function useProvided(): Provided {
  const provided = useContext(ConfigContext);
  if (!provided) throw new Error('This screen needs a ConfigProvider above it.');
  return provided;
}

export const useConfig = (): Config => useProvided().config;

export const useTown = (): Town => useConfig().town;

/** Dates and numbers in the reader's language and the town's time zone. */
export function useFormats(): Formats {
  const language = useLanguage();
  const { timeZone } = useTown();
  return useMemo(() => formatsFor(language, timeZone), [language, timeZone]);
}

/** A feature as this viewer gets it right now. */
export interface Feature {
  key: string;
  /** The town's name for it, in the reader's language. */
  label: string;
  icon: IconName;
  availability: Availability;
  setting: FeatureConfig | undefined;
}

/** Every feature, in the town's order, whether it is available or not. */
export function useFeatures(): Feature[] {
  const { config, now, asResident } = useProvided();
  const language = useLanguage();
  const user = useUser();
  const role = user && !asResident ? user.role : null;
  return useMemo(
    () =>
      config.features.map((setting) => ({
        key: setting.key,
        label: setting.names[language],
        icon: iconNamed(setting.icon),
        availability: availabilityOf(setting, { now, role, appVersion: APP_VERSION }),
        setting,
      })),
    [config, language, now, role],
  );
}

export const useFeature = (key: string): Feature =>
  useFeatures().find((feature) => feature.key === key) ?? {
    key,
    label: '',
    icon: iconNamed(''),
    availability: 'off',
    setting: undefined,
  };
