import { assignMessage, type StaffConversation } from '@belfry/core/officials/inboxApi';
import { listTeam } from '@belfry/core/team/api';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { OptionSheet } from '@/components/Select';
import { useApiAction, useApiWhole } from '@/hooks/useApi';
import { useStrings } from '@/hooks/useStrings';
import { conversationStrings } from './strings';

export function AssignButton({
  conversation: { id, assigneeId, assigneeName },
}: {
  conversation: StaffConversation;
}): ReactNode {
  const t = useStrings(conversationStrings);
  const [choosing, setChoosing] = useState(false);
  const assignment = useApiAction(assignMessage);
  const team = (useApiWhole(listTeam).data ?? []).map((colleague) => ({
    value: colleague.id,
    label: colleague.displayName || colleague.email,
  }));
  return (
    <>
      <Button
        kind="secondary"
        icon="person-outline"
        label={assigneeName ?? t('assign')}
        aria-label={assigneeName ? t('assignedTo', { name: assigneeName }) : undefined}
        busy={assignment.isPending}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <OptionSheet<string | null>
          label={t('assignTo')}
          options={[{ value: null, label: t('nobody') }, ...team]}
          value={assigneeId}
          onChange={(chosen) => assignment.mutate({ params: { id }, body: { assigneeId: chosen } })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
