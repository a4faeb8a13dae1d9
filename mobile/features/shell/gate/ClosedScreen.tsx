import { isPhoneLink, shortLink } from '@belfry/core/config/links';
import { nextOpening } from '@belfry/core/config/schedule';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { commonStrings } from '@/constants/strings';
import { useFormats, type Feature } from '@/hooks/useConfig';
import { useNow } from '@/hooks/useNow';
import { useStrings } from '@/hooks/useStrings';
import { followLink } from '@/services/links';
import { gateStrings } from './strings';

const tones = { off: 'neutral', paused: 'warning', outdated: 'action' } as const;

function Meanwhile({ url }: { url: string }): ReactNode {
  const t = useStrings(gateStrings);
  const name = shortLink(url);
  const onPress = (): void => followLink(url);
  return isPhoneLink(url) ? (
    <Button icon="call-outline" label={t('call', { number: name })} onPress={onPress} />
  ) : (
    <Button icon="open-outline" label={t('visit', { site: name })} onPress={onPress} />
  );
}

/** In place of a feature that is off, paused, or newer than this app. */
export function ClosedScreen({ feature }: { feature: Feature }): ReactNode {
  const t = useStrings(gateStrings);
  const common = useStrings(commonStrings);
  const formats = useFormats();
  const now = useNow();
  const { availability, label, icon, setting } = feature;
  const why = availability === 'paused' || availability === 'outdated' ? availability : 'off';
  const pause = why === 'paused' ? setting : undefined;
  const opening = setting && nextOpening(setting.schedule, now);
  return (
    <Screen title={label}>
      <EmptyState
        icon={icon}
        tone={tones[why]}
        title={t(`${why}Title`)}
        hint={pause?.pauseReason ?? t(`${why}Hint`)}
      >
        {opening ? (
          <Pill
            tone={tones[why]}
            label={t(pause ? 'back' : 'opens', {
              day: formats.date(opening, 'weekday'),
              time: formats.time(opening),
            })}
          />
        ) : null}
        {pause?.pauseLink ? <Meanwhile url={pause.pauseLink} /> : null}
        <Button
          kind={pause?.pauseLink ? 'secondary' : 'primary'}
          label={common('goHome')}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Screen>
  );
}
