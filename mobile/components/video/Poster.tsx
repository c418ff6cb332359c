import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { absoluteUrl } from '@/services/serverAddress';
import type { Video } from '@/utils/playback/video';

interface PosterProps {
  video: Pick<Video, 'posterUrl' | 'placeholder'>;
  /** Shows only the inline placeholder, which costs the link nothing. */
  deferred?: boolean;
  /** Crops around the upper part, where a face is, rather than around the middle. */
  banner?: boolean;
}

/** Covers its parent. */
export function Poster({ video, deferred = false, banner = false }: PosterProps) {
  return (
    <Image
      source={deferred ? null : absoluteUrl(video.posterUrl)}
      placeholder={video.placeholder}
      placeholderContentFit="cover"
      contentFit="cover"
      contentPosition={banner ? { top: '39%', left: '50%' } : 'center'}
      recyclingKey={video.posterUrl}
      accessibilityLabel=""
      accessible={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
