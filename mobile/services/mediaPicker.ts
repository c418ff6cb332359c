import { LIMITS, type MediaType } from '@founder-video/contract';
import * as ImagePicker from 'expo-image-picker';

export type PickSource = 'library' | 'camera';

export interface PickRequest {
  source: PickSource;
  /** A camera takes one type: Android's cannot switch between them. */
  types: MediaType[];
  limit: number;
}

export interface PickedMedia {
  type: MediaType;
  uri: string;
  mimeType: string | undefined;
  durationSec: number | undefined;
}

/** Opens the phone's own picker or camera. Cancelling gives an empty list. */
export async function pickMedia({
  source,
  types,
  limit,
}: PickRequest): Promise<PickedMedia[] | 'denied'> {
  const { granted } = await (source === 'camera'
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  if (!granted) return 'denied';

  const mediaTypes = types.map((type) => (type === 'photo' ? 'images' : 'videos'));
  if (source === 'camera') {
    const videoMaxDuration = LIMITS.videoSeconds;
    return mediaOf(await ImagePicker.launchCameraAsync({ mediaTypes, videoMaxDuration }));
  }
  return mediaOf(
    await ImagePicker.launchImageLibraryAsync({
      mediaTypes,
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
      // Converting a video on the phone blocks for minutes, and the server converts it anyway.
      videoExportPreset: ImagePicker.VideoExportPreset.Passthrough,
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
      shouldDownloadFromNetwork: true,
    }),
  );
}

/** Android may end the app while the camera is open, and keeps the result for its next start. */
export async function recoverInterruptedPick(): Promise<PickedMedia[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? mediaOf(result) : [];
}

function mediaOf({ assets }: ImagePicker.ImagePickerResult): PickedMedia[] {
  return (assets ?? []).map(({ type, uri, mimeType, duration }) => ({
    type: type === 'video' || mimeType?.startsWith('video/') ? 'video' : 'photo',
    uri,
    mimeType,
    durationSec: duration ? duration / 1000 : undefined,
  }));
}
