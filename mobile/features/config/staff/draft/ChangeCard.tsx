import { isFeatureKey, manifestOf } from '@belfry/core/catalogue/catalogue';
import type { Difference } from '@belfry/core/config/describe';
import { settingIn } from '@belfry/core/config/featureSetting';
import { effectOnResidents } from '@belfry/core/config/schedule';
import type { Insight } from '@belfry/core/config/staffApi';
import { capitalised } from '@belfry/core/text/capitalised';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { iconNamed } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useStrings } from '@/hooks/useStrings';
import { useEditor } from './editor';
import { draftStrings } from './strings';

/** What a change touches beyond itself. */
function useConsequences(key: string, insight: Insight | undefined): { warnings: string[]; notes: string[] } {
  const t = useStrings(draftStrings);
  const { published, edited, now } = useEditor();
  if (key === 'town' && edited.town.retentionMonths < published.town.retentionMonths)
    return { warnings: [t('shorterRetention')], notes: [] };

  const [before, after] = [settingIn(published.features, key), settingIn(edited.features, key)];
  if (!before || !after || !isFeatureKey(key)) return { warnings: [], notes: [] };
  const { opens, closes } = effectOnResidents(before.schedule, after.schedule, now);
  const lacks = [...(insight?.missing ?? []), ...(insight?.contentCount === 0 ? [t('noContent')] : [])];
  return {
    warnings: [...(opens ? lacks : []), ...(closes ? (insight?.openWork ?? []) : [])],
    notes: [
      ...(opens && manifestOf(key).personalData.length > 0 ? [t('collects')] : []),
      ...(closes ? [t('nothingDeleted')] : []),
    ],
  };
}

export function ChangeCard(props: { difference: Difference; insight: Insight | undefined }): ReactNode {
  const { key, subject, details } = props.difference;
  const { warnings, notes } = useConsequences(key, props.insight);
  const icon = settingIn(useEditor().edited.features, key)?.icon;
  return (
    <Row
      icon={key === 'town' ? 'business-outline' : iconNamed(icon ?? 'swap-vertical-outline')}
      title={subject}
      subtitle={details.map(capitalised)}
    >
      {warnings.length > 0 && <Banner tone="warning" text={warnings.join('\n')} />}
      {notes.length > 0 && (
        <Text variant="caption" colour="muted">
          {notes.join(' ')}
        </Text>
      )}
    </Row>
  );
}
