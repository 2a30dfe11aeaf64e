import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createPhotoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED_RESULT = { canceled: false, assets: [{ uri: 'original' }] } as ImagePicker.ImagePickerResult;

/** The encoded size is `fullQualityBytes` times the JPEG quality. */
function createPicker({ width = 800, height = 600, fullQualityBytes = 500_000 } = {}) {
  const saveAsync = async ({ compress }: { compress: number }) => ({ uri: String(compress) });
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync }),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  const deleteFile = jest.fn();
  const picker = createPhotoPicker({
    readFile: async (uri) => new ArrayBuffer(Math.round(fullQualityBytes * Number(uri))),
    deleteFile,
  });
  return { picker, resize: context.resize, deleteFile };
}

beforeEach(() => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(PICKED_RESULT);
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue(PICKED_RESULT);
});

it.each([
  [4032, 3024, false, [[{ width: 1600 }]]],
  [3024, 4032, false, [[{ height: 1600 }]]],
  [3024, 3024, true, [[{ width: 512 }]]],
  [1600, 900, false, []],
])('resizes %i × %i (avatar: %s) with %j', async (width, height, isAvatar, expectedCalls) => {
  const { picker, resize } = createPicker({ width, height });
  await picker.pickPhoto('library', { isAvatar });
  expect(resize.mock.calls).toEqual(expectedCalls);
});

it('lowers the quality until the photo fits in 1 MB', async () => {
  const result = await createPicker({ fullQualityBytes: 2_000_000 }).picker.pickPhoto('library', {
    isAvatar: false,
  });
  expect(result.status === 'picked' && result.jpeg.byteLength).toBe(800_000);
});

it('deletes its temporary files', async () => {
  const { picker, deleteFile } = createPicker();
  await picker.pickPhoto('library', { isAvatar: false });
  expect(deleteFile.mock.calls).toEqual([['0.8'], ['original']]);
});

it.each([
  [true, 'picked'],
  [false, 'denied'],
])('with camera permission %s answers %s', async (granted, expectedStatus) => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);
  expect((await createPicker().picker.pickPhoto('camera', { isAvatar: false })).status).toBe(expectedStatus);
});

it('reports a closed picker as cancelled', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await createPicker().picker.pickPhoto('library', { isAvatar: false })).toEqual({
    status: 'cancelled',
  });
});
