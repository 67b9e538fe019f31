import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { scriptQuery } from '@/lib/query';
import type { ZoomableImageProps } from './zoomable-image';

// The gesture and animation libraries are a fifth of the web app, and only this needs them there.
const ZOOMING = scriptQuery('zooming', () => import('./zoomable-image'));

/** An image that fills its parent. It is static until the zoom module has loaded. */
export function ImageView({ uri, label, cachePolicy }: ZoomableImageProps) {
  const { data: zooming } = useQuery(ZOOMING);
  if (zooming) return <zooming.ZoomableImage uri={uri} label={label} cachePolicy={cachePolicy} />;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      contentFit="contain"
      cachePolicy={cachePolicy}
      style={StyleSheet.absoluteFill}
    />
  );
}
