import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface RemoteImageProps {
  url: string | null | undefined;
  /** Shown without `url` and when loading fails, such as offline. */
  fallback: ReactNode;
}

/** Fills its parent. */
export function RemoteImage({ url, fallback }: RemoteImageProps) {
  // Holds the URL, not a flag, because lists recycle this component for other records.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  if (!url || url === failedUrl) {
    return fallback;
  }
  return (
    <Image
      source={{ uri: url }}
      recyclingKey={url}
      contentFit="cover"
      cachePolicy="memory-disk"
      onError={() => setFailedUrl(url)}
      style={StyleSheet.absoluteFill}
    />
  );
}
