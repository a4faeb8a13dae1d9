import type { Idea } from '@belfry/core/ideas/api';
import { statusLabels } from '@belfry/core/ideas/labels';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Heading, Text } from '@/components/Text';
import { radius } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { useLanguage } from '@/store/languageStore';
import { ideasStrings } from './strings';

const FOLDED_FROM = 400;
const FOLDED_LINES = 4;

const tones: Record<Idea['status'], Tone> = { pending: 'warning', published: 'good', rejected: 'neutral' };

export function IdeaPill({ status }: Pick<Idea, 'status'>): ReactNode {
  return <Pill tone={tones[status]} label={statusLabels[status][useLanguage()]} />;
}

/** Gives "4 January 2027 · 18 supporters". */
export function useIdeaCaption(): (idea: Idea) => string {
  const t = useStrings(ideasStrings);
  const formats = useFormats();
  return ({ createdAt, status, supportCount }) =>
    formats.date(createdAt) + (status === 'published' ? ` · ${t('supports', { count: supportCount })}` : '');
}

/** An idea in full, with the town's answer. `children` go at its foot. */
export function IdeaCard({ idea, children }: { idea: Idea; children: ReactNode }): ReactNode {
  const t = useStrings(ideasStrings);
  const styles = useStyles();
  const captionOf = useIdeaCaption();
  const [folded, setFolded] = useState(idea.body.length > FOLDED_FROM);
  return (
    <Card role="article" aria-label={idea.title}>
      <Stack gap={2}>
        <Heading>{idea.title}</Heading>
        <Text variant="caption" colour="muted">
          {captionOf(idea)}
        </Text>
      </Stack>
      <Text variant="small" numberOfLines={folded ? FOLDED_LINES : undefined}>
        {idea.body}
      </Text>
      {folded && (
        <Button kind="plain" label={t('readMore')} style={styles.more} onPress={() => setFolded(false)} />
      )}
      {idea.answer ? (
        <Stack gap={2} style={styles.answer}>
          <Text variant="button" colour="action">
            {t('answer')}
          </Text>
          <Text variant="small">{idea.answer}</Text>
        </Stack>
      ) : null}
      <Inline wrap spread>
        {children}
      </Inline>
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  more: { alignSelf: 'flex-start' },
  answer: { padding: 12, borderRadius: radius.small, backgroundColor: colours.actionTint },
}));
