import { File } from 'expo-file-system';
import { launchCamera, launchImageLibrary, type ErrorCode, type OptionsCommon } from 'react-native-image-picker';
import type { ImagePicker, PickFailureReason } from '../files';
import { copyPickedFile } from './files';

const MAX_IMAGE_LENGTH = 2048;

const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_IMAGE_LENGTH,
  maxHeight: MAX_IMAGE_LENGTH,
  // iOS labels HEIC bytes as JPEG, and re-encodes them only when `quality` is below 1.
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

const FAILURE_REASONS: Record<ErrorCode, PickFailureReason> = {
  permission: 'permission_denied',
  camera_unavailable: 'camera_unavailable',
  others: 'unknown',
};

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    const { errorCode, assets } = await (source === 'camera' ? launchCamera(OPTIONS) : launchImageLibrary(OPTIONS));
    if (errorCode) return { status: 'failed', reason: FAILURE_REASONS[errorCode] };
    const uri = assets?.[0]?.uri;
    return uri ? copyPickedFile(new File(uri)) : { status: 'cancelled' };
  },
};
