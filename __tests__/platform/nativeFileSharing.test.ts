import { Platform } from 'react-native';
import Share from 'react-native-share';
import { nativeFileSharing } from '../../src/platform/native/nativeFileSharing';

const FILE = {
  fileName: 'Lovage summary.pdf',
  mimeType: 'application/pdf',
  base64Content: 'JVBERg==',
};
const MINUTE_MS = 60_000;
let mockFiles = [];

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  mkdir: async () => undefined,
  exists: async directory =>
    mockFiles.some(({ path }) => path.startsWith(directory)),
  writeFile: async (path, content, encoding) =>
    mockFiles.push({ path, text: Buffer.from(content, encoding).toString() }),
  unlink: async directory => {
    mockFiles = mockFiles.filter(({ path }) => !path.startsWith(directory));
  },
}));

beforeEach(() => {
  mockFiles = [];
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
});

afterEach(() => jest.useRealTimers());

it('writes the decoded content', async () => {
  await nativeFileSharing.shareFile(FILE);

  expect(mockFiles).toMatchObject([{ text: '%PDF' }]);
});

it('shares a URL in the caches directory without failing on cancel', async () => {
  await nativeFileSharing.shareFile(FILE);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: expect.stringMatching(
      /^file:\/\/\/caches\/.+\/Lovage%20summary\.pdf$/,
    ),
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it.each([
  ['ios', 0, 0],
  ['android', 4, 1],
  ['android', 5, 0],
])(
  'on %s after %i minutes retains %i files',
  async (operatingSystem, minuteCount, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', operatingSystem);
    await nativeFileSharing.shareFile(FILE);

    await jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);

    expect(mockFiles).toHaveLength(expectedCount);
  },
);

it('retains a later file of the same name when the first expires', async () => {
  await nativeFileSharing.shareFile(FILE);
  await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);
  await nativeFileSharing.shareFile(FILE);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(mockFiles).toHaveLength(1);
});

it('removes the file of a failed share', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));
  await expect(nativeFileSharing.shareFile(FILE)).rejects.toThrow(
    'not_available',
  );

  await jest.runAllTimersAsync();

  expect(mockFiles).toEqual([]);
});

it('removes a retained file on request', async () => {
  await nativeFileSharing.shareFile(FILE);

  await nativeFileSharing.removeSharedFiles();

  expect(mockFiles).toEqual([]);
});
