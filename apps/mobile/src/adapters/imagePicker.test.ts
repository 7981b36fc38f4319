import { launchImageLibrary } from 'react-native-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const ASSET = {
  uri: 'file:///cache/logo.png',
  fileName: 'logo.png',
  fileSize: 2048,
  type: 'image/png',
};

test('appends the picked file in the form that React Native uploads', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
  const formData = { append: jest.fn() };

  const image = await imagePicker.pickImage();
  image.appendTo(formData, 'file');

  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: ASSET.uri,
    name: 'logo.png',
    type: 'image/png',
  });
});

test('makes iOS re-encode HEIC photos', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] });

  await imagePicker.pickImage();

  expect(launchImageLibrary.mock.lastCall[0].quality).toBeLessThan(1);
});

test('resolves with null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImage()).toBeNull();
});

test('rejects with the error that the library resolves with', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(imagePicker.pickImage()).rejects.toThrow(
    'Unsupported file type',
  );
});
