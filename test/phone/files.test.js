import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import * as files from '../../platform/phone/files.js';

// The library's own JavaScript, over the in-memory disk that it ships for Jest.
jest.mock('expo-file-system', () => jest.requireActual('expo-file-system'));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const isAndroid = Platform.OS === 'android';
const place = { clubCode: 'sakura', fileKey: 'key', fileName: '週報 4月.pdf' };
const request = {
  url: 'https://club.example.org/documents/key/file',
  headers: { Authorization: 'Bearer token' },
};

const everyFile = (folder = Paths.document) =>
  folder
    .list()
    .flatMap(entry => (entry instanceof Directory ? everyFile(entry) : entry));

const pathOf = uri => decodeURIComponent(uri).replace(Paths.document.uri, '');

const onDownload = act =>
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (url, file) => act(file));

beforeEach(() => {
  Paths.document.list().forEach(entry => entry.delete());
  onDownload(file => file.write('bulletin'));
  startActivityAsync.mockReset().mockResolvedValue({ resultCode: 0 });
  shareAsync.mockReset();
  Object.defineProperty(File.prototype, 'contentUri', {
    configurable: true,
    get() {
      return this.uri.replace(Paths.document.uri, 'content://tsudoi/');
    },
  });
});

test('a download carries the bearer header, and is kept under its own name', async () => {
  expect(await files.isKept(place)).toBe(false);
  await files.download(place, request);

  expect(File.downloadFileAsync).toHaveBeenLastCalledWith(
    request.url,
    expect.any(File),
    {
      headers: request.headers,
    },
  );
  expect(await files.isKept(place)).toBe(true);
  expect(everyFile().map(file => [pathOf(file.uri), file.textSync()])).toEqual([
    ['files/sakura/key/週報 4月.pdf', 'bulletin'],
  ]);
});

test('a second download replaces the first', async () => {
  await files.download(place, request);
  onDownload(file => file.write('newer'));
  await files.download(place, request);
  expect(everyFile().map(file => file.textSync())).toEqual(['newer']);
});

test('a download that breaks off keeps nothing', async () => {
  onDownload(file => {
    file.write('bull');
    throw new Error('unexpected end of stream');
  });
  await expect(files.download(place, request)).rejects.toMatchObject({
    status: undefined,
  });
  expect(everyFile()).toEqual([]);
});

test('a refused download gives its status', async () => {
  // As FileSystemDownload.kt and FileSystemDownload.swift word it.
  onDownload(() => {
    throw new Error(
      `Unable to download a file: response has status${isAndroid ? ':' : ''} 404`,
    );
  });
  await expect(files.download(place, request)).rejects.toMatchObject({
    status: 404,
  });
});

test.each([
  ['../../other/key/a.pdf', '_._.._other_key_a.pdf'],
  ['[重要] a|b^c.pdf', '_重要_ a_b_c.pdf'],
  ['100% #1.pdf', '100% #1.pdf'],
  [`${'𠮷'.repeat(200)}.xlsx`, `${'𠮷'.repeat(50)}…${'𠮷'.repeat(7)}.xlsx`],
])(
  'an awkward name stays in its folder, with its extension (%#)',
  async (fileName, kept) => {
    await files.download({ ...place, fileName }, request);
    expect(everyFile().map(({ uri }) => pathOf(uri))).toEqual([
      `files/sakura/key/${kept}`,
    ]);
    expect(new TextEncoder().encode(kept).length).toBeLessThanOrEqual(255);
  },
);

test('a document opens in a viewer on Android, and through sharing on iOS', async () => {
  await files.download(place, request);
  await files.open(place, 'application/pdf');

  const [{ uri, contentUri }] = everyFile();
  const viewed = [
    'android.intent.action.VIEW',
    { data: contentUri, type: 'application/pdf', flags: 1 },
  ];
  const shared = [uri, { mimeType: 'application/pdf' }];
  expect([startActivityAsync.mock.calls, shareAsync.mock.calls]).toEqual(
    isAndroid ? [[viewed], []] : [[], [shared]],
  );
});

test('a document that no app views is shared instead', async () => {
  startActivityAsync.mockRejectedValue(new Error('No Activity found'));
  await files.download(place, request);
  await files.open(place, 'application/x-ichitaro');
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('an export is shared, not viewed', async () => {
  await files.download(place, request);
  await files.open(place);
  expect(startActivityAsync).not.toHaveBeenCalled();
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('forgetting one club leaves another’s files, and can be done twice', async () => {
  const elsewhere = { ...place, clubCode: 'minato' };
  await files.download(place, request);
  await files.download(elsewhere, request);
  await files.forgetFiles('sakura');
  await files.forgetFiles('sakura');
  expect(await Promise.all([place, elsewhere].map(files.isKept))).toEqual([
    false,
    true,
  ]);
});

test('signing out during a download keeps nothing of it', async () => {
  onDownload(file => {
    file.write('bulletin');
    return files.forgetFiles('sakura');
  });
  await expect(files.download(place, request)).rejects.toThrow();
  expect(everyFile()).toEqual([]);
});
