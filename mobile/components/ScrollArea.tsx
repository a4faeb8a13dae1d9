import type { ComponentPropsWithRef, ReactNode } from 'react';
import { Platform, ScrollView } from 'react-native';

/** A ScrollView that a keyboard can scroll even when it holds text alone, and whose controls take the first tap. */
export function ScrollArea(props: ComponentPropsWithRef<typeof ScrollView>): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      {...props}
    />
  );
}
