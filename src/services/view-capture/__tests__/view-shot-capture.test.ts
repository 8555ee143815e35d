import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createViewShotCapture } from '../view-shot-capture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/tmp/card.png') }));

const VIEW_REF = { current: null };
const SIZE = { width: 1080, height: 1350 };

it.each([
  ['ios', 3, { width: 360, height: 450 }],
  ['ios', 2, { width: 540, height: 675 }],
  ['android', 2.625, SIZE],
] as const)('on %s at pixel ratio %d requests %j', async (platform, pixelRatio, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);

  await createViewShotCapture().capturePng(VIEW_REF, SIZE);

  expect(captureRef).toHaveBeenLastCalledWith(VIEW_REF, expect.objectContaining(expected));
});

it.each(['/tmp/card.png', 'file:///tmp/card.png'])('returns a URI for %s', async (location) => {
  jest.mocked(captureRef).mockResolvedValueOnce(location);

  expect(await createViewShotCapture().capturePng(VIEW_REF, SIZE)).toBe('file:///tmp/card.png');
});
