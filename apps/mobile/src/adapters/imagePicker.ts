import {
  launchImageLibrary,
  type ImageLibraryOptions,
} from 'react-native-image-picker';

import type { ImagePicker } from '../types/device.types';

const MAX_SIDE_PIXELS = 2048;

const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
  // Below 1, iOS re-encodes HEIC instead of only labelling it as JPEG.
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

declare global {
  interface FormData {
    /** React Native uploads a file from its URI. */
    append(
      name: string,
      file: { uri: string; name: string; type: string },
    ): void;
  }
}

export const imagePicker: ImagePicker = {
  async pickImage() {
    const { didCancel, assets, errorCode, errorMessage } =
      await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    const { uri, fileSize, fileName, type } = assets?.[0] ?? {};
    if (!uri) {
      throw new Error(
        `launchImageLibrary returned no image (${errorCode}): ${errorMessage}`,
      );
    }
    // Android refuses to upload a part without a type; the server detects the real format.
    const file = { uri, name: fileName ?? 'image', type: type ?? 'image/jpeg' };
    return {
      uri,
      sizeBytes: fileSize ?? null,
      appendTo: (formData, fieldName) => formData.append(fieldName, file),
    };
  },
};
