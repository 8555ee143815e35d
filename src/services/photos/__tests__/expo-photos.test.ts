import { createExpoPhotos } from '../expo-photos';

const SAVED_PHOTO = { uri: 'file:///saved.jpg', width: 600, height: 900 };
const COVER_SIZE = { width: 600, height: 900 };

const mockImage = { saveAsync: jest.fn(async () => SAVED_PHOTO), release: jest.fn() };
const mockContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  rotate: jest.fn().mockReturnThis(),
  renderAsync: async () => mockImage,
  release: jest.fn(),
};

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: async () => ({ canceled: false, assets: [{ uri: 'file:///original.heic' }] }),
  launchImageLibraryAsync: async () => ({ canceled: true, assets: null }),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

it('returns a re-encoded copy of a taken photo', async () => {
  expect(await createExpoPhotos().takePhoto()).toEqual({ status: 'picked', photo: SAVED_PHOTO });
});

it('reports a denied camera permission', async () => {
  const { requestCameraPermissionsAsync } = jest.requireMock('expo-image-picker');
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await createExpoPhotos().takePhoto()).toEqual({ status: 'permissionDenied' });
});

it('reports a cancelled picker', async () => {
  expect(await createExpoPhotos().pickPhoto()).toEqual({ status: 'cancelled' });
});

it.each([
  [4000, 3000, { originX: 1000, originY: 0, width: 2000, height: 3000 }],
  [1000, 3000, { originX: 0, originY: 750, width: 1000, height: 1500 }],
  [201, 301, { originX: 0, originY: 0, width: 201, height: 301 }],
])('crops a photo of %d by %d around its centre', async (width, height, expected) => {
  await createExpoPhotos().cropAndResize({ uri: 'file:///photo.jpg', width, height }, COVER_SIZE);

  expect(mockContext.crop).toHaveBeenCalledWith(expected);
});

it('releases native memory when saving fails', async () => {
  mockImage.saveAsync.mockRejectedValueOnce(new Error('No space left'));

  await expect(createExpoPhotos().rotatePhoto(SAVED_PHOTO, 90)).rejects.toThrow('No space left');

  expect(mockImage.release).toHaveBeenCalled();
  expect(mockContext.release).toHaveBeenCalled();
});
