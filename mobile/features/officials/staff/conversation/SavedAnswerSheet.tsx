import { savedAnswers } from '@belfry/core/officials/staffApi';
import { matchesSearch } from '@belfry/core/text/search';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SearchBox } from '@/components/Input';
import { QueryView } from '@/components/QueryView';
import { Sheet } from '@/components/Sheet';
import { useSection } from '@/components/staff/section';
import { Text } from '@/components/Text';
import { commonStrings } from '@/constants/strings';
import { useApiWhole } from '@/hooks/useApi';
import { useStrings } from '@/hooks/useStrings';
import { toolStrings } from '../tools/strings';
import { conversationStrings } from './strings';

const SEARCH_FROM = 6;

export function SavedAnswerSheet({
  onPick,
  onClose,
}: {
  onPick(text: string): void;
  onClose(): void;
}): ReactNode {
  const t = useStrings(conversationStrings);
  const tool = useStrings(toolStrings);
  const common = useStrings(commonStrings);
  const section = useSection();
  const [search, setSearch] = useState('');
  const query = useApiWhole(savedAnswers.list);

  function manage(): void {
    onClose();
    section.open('saved');
  }

  return (
    <Sheet title={tool('saved')} onClose={onClose}>
      <QueryView query={query}>
        {(answers) => (
          <>
            {answers.length === 0 && <Text colour="muted">{tool('savedHint')}</Text>}
            {answers.length >= SEARCH_FROM && (
              <SearchBox label={common('search')} value={search} onChange={setSearch} />
            )}
            {answers
              .filter(({ title, body }) => matchesSearch(search, [title, body]))
              .map(({ id, title, body }) => (
                <Card key={id} onPress={() => onPick(body)}>
                  <Text variant="strong">{title}</Text>
                  <Text variant="caption" colour="muted" numberOfLines={2}>
                    {body}
                  </Text>
                </Card>
              ))}
          </>
        )}
      </QueryView>
      <Button kind="secondary" label={t('manageSaved')} onPress={manage} />
    </Sheet>
  );
}
