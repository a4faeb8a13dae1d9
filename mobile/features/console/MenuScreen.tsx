import { writtenCount } from '@belfry/core/api/counts';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Heading } from '@/components/Text';
import { useStrings } from '@/hooks/useStrings';
import { consoleStrings } from './strings';
import { grouped, type MenuEntry } from './useMenu';

/** The console's first screen on a phone. */
export function MenuScreen({ menu }: { menu: readonly MenuEntry[] }): ReactNode {
  const t = useStrings(consoleStrings);
  return (
    <Screen title={t('title')} back="/settings">
      {grouped(menu).map(({ group, entries }) => (
        <Fragment key={group}>
          <Heading>{t(group)}</Heading>
          {entries.map(({ key, title, icon, waiting, badgeTone }) => (
            <Row
              key={key}
              icon={icon}
              title={title}
              trailing={waiting > 0 && <Pill label={writtenCount(waiting)} tone={badgeTone} />}
              onPress={() => router.push(`/staff/${key}`)}
            />
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
