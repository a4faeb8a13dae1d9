import type { Official } from '@belfry/core/officials/api';
import { isAway } from '@belfry/core/officials/directory';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Row } from '@/components/Row';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { useAnswerDays } from '../officials.service';
import { readdress } from './drafts';
import { directoryStrings } from './strings';

/** Who they are, who will read the message, how soon it is answered, and whether they are away. */
export function BeforeWriting({ official, cover }: { official: Official; cover?: Official }): ReactNode {
  const styles = useStyles();
  const t = useStrings(directoryStrings);
  const formats = useFormats();
  const answerDays = useAnswerDays();
  const { id, name, handling, meetsResidents } = official;
  const awayUntil = isAway(official, useToday()) ? official.awayUntil : null;
  return (
    <>
      <Row
        leading={<Avatar name={name} photoUrl={official.photoUrl} size={64} />}
        title={official.role}
        subtitle={[official.portfolio, official.neighbourhoods.join(', ')]}
      />
      <Card style={styles.promises}>
        <Fact
          icon={handling === 'personal' ? 'lock-closed-outline' : 'eye-outline'}
          text={t(`readBy_${handling}`, { name })}
        />
        <Fact icon="time-outline" text={t('answerTime', { count: answerDays })} />
        <Fact icon="people-outline" text={meetsResidents && t('meets', { when: meetsResidents })} />
      </Card>
      {awayUntil ? (
        <Banner
          tone="warning"
          icon="calendar-outline"
          text={t(cover ? 'awayCovered' : 'awayUntil', {
            name,
            day: formats.day(awayUntil, 'weekday'),
            cover: cover?.name ?? '',
          })}
          action={
            cover && { label: t('writeTo', { name: cover.name }), onPress: () => readdress(id, cover.id) }
          }
        />
      ) : null}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  promises: { backgroundColor: colours.actionTint, borderColor: colours.actionTint },
}));
