import { useId, useLayoutEffect, type ReactNode } from 'react';
import { create } from 'zustand';
import { commonStrings } from '@/constants/strings';
import { useStrings } from '@/hooks/useStrings';
import { useConfirmStore } from '@/store/confirmStore';
import { Button } from './Button';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Shows the question that `confirm()` asks. iOS presents a modal only from the topmost one, so the root and
 * each open sheet hold one of these, and the last to appear does the asking.
 */
export function ConfirmSheet(): ReactNode {
  const t = useStrings(commonStrings);
  const id = useId();
  const asking = useConfirmStore((state) => state.asking);
  const topmost = useHosts(({ ids }) => ids.at(-1) === id);
  useLayoutEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!asking || !topmost) return null;
  return (
    <SheetFrame title={asking.title} onClose={() => asking.answer(false)}>
      {asking.body ? <Text>{asking.body}</Text> : null}
      <Button
        kind={asking.destructive ? 'urgent' : 'primary'}
        label={asking.action}
        onPress={() => asking.answer(true)}
      />
      <Button kind="secondary" label={t('cancel')} onPress={() => asking.answer(false)} />
    </SheetFrame>
  );
}
