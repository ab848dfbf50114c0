import { launchImageLibraryAsync } from 'expo-image-picker';

import { expoPhotoPicker } from './expoPhotoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

// The saved file's name records the operations that produced it.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (sourceUri: string) => {
      let uri = sourceUri;
      const image = {
        saveAsync: async ({ format }: { format: string }) => ({ uri: `${uri}.${format}` }),
        release: jest.fn(),
      };
      return {
        resize: ({ width }: { width: number }) => (uri += `@${width}`),
        renderAsync: async () => image,
        release: jest.fn(),
      };
    },
  },
}));

function selectPhotos(...widths: number[]): void {
  const assets = widths.map((width) => ({ uri: 'photo.heic', width, height: 1000 }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
}

it.each([
  [1200, 'photo.heic.jpeg'],
  [8064, 'photo.heic@2048.jpeg'],
])('converts a photo %i pixels wide to %s', async (width, expectedUri) => {
  selectPhotos(width);

  expect(await expoPhotoPicker.pickPhotos(8)).toEqual([expectedUri]);
});

it('returns at most maxCount photos', async () => {
  selectPhotos(100, 100, 100);

  expect(await expoPhotoPicker.pickPhotos(2)).toHaveLength(2);
});

it('returns no photos when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoPicker.pickPhotos(8)).toEqual([]);
});
