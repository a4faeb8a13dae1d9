import type { ReactNode } from 'react';
import { LineIcon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

/** One line of a detail screen, behind its icon. It shows nothing when it has no text. */
export function Fact({ icon, text }: { icon: IconName; text: string | null | undefined }): ReactNode {
  if (!text) return null;
  return (
    <Inline gap={12}>
      <LineIcon beside="small" name={icon} size={18} />
      <Text variant="small" grow selectable>
        {text}
      </Text>
    </Inline>
  );
}
