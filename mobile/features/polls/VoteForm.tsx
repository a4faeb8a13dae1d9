import type { Poll } from '@belfry/core/polls/api';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Check } from '@/components/Switch';
import { Text } from '@/components/Text';
import { useKeepOpen } from '@/hooks/useKeepOpen';
import { useStrings } from '@/hooks/useStrings';
import { useVote } from './polls.service';
import { pollStrings } from './strings';

export function VoteForm({ poll: { id, question, options, maxChoices } }: { poll: Poll }): ReactNode {
  const t = useStrings(pollStrings);
  const { vote, sending } = useVote(id);
  const [ticked, setTicked] = useState<string[]>([]);
  // Until the first vote, staff may replace the options.
  const chosen = options.map((option) => option.id).filter((optionId) => ticked.includes(optionId));
  const single = maxChoices === 1;
  const full = !single && chosen.length >= maxChoices;
  useKeepOpen(chosen.length > 0);

  function tick(optionId: string, wanted: boolean): void {
    const others = single ? [] : chosen.filter((other) => other !== optionId);
    setTicked(wanted ? [...others, optionId] : others);
  }

  return (
    <>
      <Card role="group" aria-label={question}>
        <Text variant="label" colour="neutral">
          {t('choose', { count: maxChoices })}
        </Text>
        {options.map((option) => (
          <Check
            key={option.id}
            label={option.label}
            value={chosen.includes(option.id)}
            disabled={full && !chosen.includes(option.id)}
            onChange={(wanted) => tick(option.id, wanted)}
          />
        ))}
      </Card>
      <Button label={t('vote')} disabled={chosen.length === 0} busy={sending} onPress={() => vote(chosen)} />
      <Text variant="caption" colour="muted" centred aria-live="polite">
        {full ? t('full') : ''}
      </Text>
    </>
  );
}
