import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';

/** The note symbol shows while the image loads, offline, and when there is no `url`. */
export function TrackArtwork({ url }: { url?: string }): ReactNode {
  return (
    <View
      aria-hidden
      className="size-11 items-center justify-center overflow-hidden rounded bg-fill">
      <Icon name="music" size={20} color="secondary" />
      {url !== undefined && <Image source={url} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
