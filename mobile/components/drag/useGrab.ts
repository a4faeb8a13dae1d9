import { useState } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';

type ListProps = Required<Pick<DraggableFlatListProps<unknown>, 'onAnimValInit' | 'outerScrollOffset'>>;

/** Keeps a grabbed row where it is, until the finger moves. */
export function useGrab(): { listProps: ListProps; lift(): void; putBack(): void } {
  const [motion, setMotion] = useState<Parameters<ListProps['onAnimValInit']>[0]>();
  const { activeIndexAnim, scrollOffset, touchTranslate } = motion ?? {};

  // For one frame, the list takes all scrolling since the last grab for part of this drag, finds the row at its edge
  // and scrolls on. It adds an outer list's scrolling to its own, so between drags this one goes the other way.
  const outerScrollOffset = useSharedValue(0);
  useAnimatedReaction(
    () => (activeIndexAnim?.get() === -1 ? scrollOffset?.get() : undefined),
    (offset) => {
      if (offset !== undefined) outerScrollOffset.set(-offset);
    },
  );

  return {
    listProps: { onAnimValInit: (values) => setMotion((known) => known ?? values), outerScrollOffset },
    // The list clears these two only when the order changes. Left over, they make the next row jump or stick.
    lift: () => touchTranslate?.set(0),
    putBack: () => activeIndexAnim?.set(-1),
  };
}
