import { thumbnailOf } from '@belfry/core/files/api';
import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { useColours } from '@/hooks/useTheme';
import { callerHeaders } from '@/services/api';
import { services } from '@/services/services';
import { useUser } from '@/store/sessionStore';

interface Props extends Pick<ImageProps, 'style' | 'contentFit'> {
  /** One of the server's, from its root; or the address of a file on this device. */
  url: string;
  /** Leave it out when the text beside the picture says it all. */
  alt?: string;
  /** In a list. */
  thumbnail?: boolean;
  /** Needs the caller's headers, and is kept off the disk. */
  confidential?: boolean;
}

export function Picture({
  url,
  alt = '',
  thumbnail,
  confidential,
  style,
  contentFit = 'cover',
}: Props): ReactNode {
  // Staff also see the pictures of features that residents cannot.
  const identified = useUser()?.role === 'staff' || confidential;
  const source = useMemo(
    () =>
      url.startsWith('/')
        ? {
            uri: services().serverUrl + (thumbnail ? thumbnailOf(url) : url),
            headers: identified ? callerHeaders() : undefined,
          }
        : { uri: url },
    [url, thumbnail, identified],
  );
  const backgroundColor = useColours().neutralTint;
  return (
    <Image
      source={source}
      alt={alt}
      accessibilityLabel={alt}
      aria-hidden={!alt}
      contentFit={contentFit}
      cachePolicy={identified ? 'memory' : 'disk'}
      style={[{ backgroundColor }, style]}
    />
  );
}
