import type { Rota } from '@belfry/core/rotas/api';
import type { Change } from '@belfry/core/rotas/recurrence';
import { weekdayOf, type Day } from '@belfry/core/time/days';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import type { IconName } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { BinSquare } from './BinSquare';
import { rotasStrings } from './strings';

const DAYS_SHOWN = 3;

function ChangeNotice({ day, movedTo, reason }: Change): ReactNode {
  const t = useStrings(rotasStrings);
  const formats = useFormats();
  const usual = formats.day(day, 'weekday');
  const what = movedTo
    ? t('moved', { day: usual, movedTo: formats.day(movedTo, 'weekday') })
    : t('cancelled', { day: usual });
  return (
    <Banner tone="warning" icon="swap-horizontal-outline" text={reason ? `${what} · ${reason}` : what} />
  );
}

/** One bin, with its next days and what is unusual about them. */
export function RoundCard({ rota, icon, today }: { rota: Rota; icon: IconName; today: Day }): ReactNode {
  const t = useStrings(rotasStrings);
  const formats = useFormats();
  const days = rota.days.filter((day) => day >= today).slice(0, DAYS_SHOWN);
  const isInView = (day: Day | null): boolean =>
    day !== null && today <= day && day <= (days[DAYS_SHOWN - 1] ?? day);
  return (
    <Row
      role="group"
      aria-label={rota.name}
      leading={<BinSquare colour={rota.colour} icon={icon} />}
      title={rota.name}
      subtitle={rota.note}
    >
      <Inline wrap gap={6}>
        {days.map((day, index) => (
          <Pill
            key={day}
            tone={index === 0 ? 'action' : 'neutral'}
            label={`${formats.weekday(weekdayOf(day), 'short')} ${formats.day(day, 'short')}`}
          />
        ))}
        {days.length === 0 && <Pill label={t('noDate')} />}
      </Inline>
      {rota.changes
        .filter(({ day, movedTo }) => isInView(day) || isInView(movedTo))
        .map((change) => (
          <ChangeNotice key={change.day} {...change} />
        ))}
    </Row>
  );
}
