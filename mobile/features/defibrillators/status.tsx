import type { Defibrillator, DefibrillatorStatus } from '@belfry/core/defibrillators/api';
import { statusLabels } from '@belfry/core/defibrillators/labels';
import type { Language } from '@belfry/core/i18n/language';
import type { ReactNode } from 'react';
import type { IconName } from '@/components/Icon';
import type { Pin } from '@/components/map/PinMap';
import { Pill } from '@/components/Pill';
import type { Tone } from '@/constants/theme';
import { useLanguage } from '@/store/languageStore';

/** Each status has an icon of its own, so that colour is never the only sign. */
export const statusLooks: Record<DefibrillatorStatus, { icon: IconName; tone: Tone }> = {
  working: { icon: 'fitness', tone: 'good' },
  under_check: { icon: 'warning', tone: 'warning' },
  out_of_order: { icon: 'heart-dislike', tone: 'neutral' },
};

export function StatusPill({ status }: { status: DefibrillatorStatus }): ReactNode {
  return <Pill tone={statusLooks[status].tone} label={statusLabels[status][useLanguage()]} />;
}

export const pinOf = ({ id, name, lat, lng, status }: Defibrillator, language: Language): Pin => ({
  id,
  lat,
  lng,
  label: `${name}, ${statusLabels[status][language]}`,
  ...statusLooks[status],
});
