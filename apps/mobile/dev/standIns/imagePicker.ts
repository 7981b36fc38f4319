import type { ImagePicker, PickedImage } from '../../src/types/device.types';
import { createElement } from './createElement';

function toPickedImage(file: File): PickedImage {
  return {
    uri: URL.createObjectURL(file),
    sizeBytes: file.size,
    appendTo: (formData, fieldName) => formData.append(fieldName, file),
  };
}

export const imagePicker: ImagePicker = {
  pickImage: () =>
    new Promise(resolve => {
      const input = createElement('input', { type: 'file', accept: 'image/*' });
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? toPickedImage(file) : null);
      });
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    }),
};
