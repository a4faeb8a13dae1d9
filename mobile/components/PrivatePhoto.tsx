import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '@/constants/layout';
import { Picture } from './Picture';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface Props {
  url: string;
  name: string;
  /** What a screen reader calls the thumbnail. By default, its name. */
  label?: string;
  /** Below the enlarged photo. */
  children?: ReactNode;
}

/** A photo that someone sent: a thumbnail, which opens in a sheet. */
export function PrivatePhoto({ url, name, label = name, children }: Props): ReactNode {
  const [enlarged, setEnlarged] = useState(false);
  return (
    <>
      <Touchable aria-label={label} onPress={() => setEnlarged(true)}>
        <Picture url={url} thumbnail confidential style={styles.thumbnail} />
      </Touchable>
      {enlarged && (
        <Sheet title={name} onClose={() => setEnlarged(false)}>
          <Picture url={url} alt={name} confidential contentFit="contain" style={styles.enlarged} />
          {children}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 88, height: 88, borderRadius: radius.small },
  enlarged: { width: '100%', aspectRatio: 1, borderRadius: radius.medium },
});
