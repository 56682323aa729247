import {files, resetFileSystem} from '@dr.pogodin/react-native-fs';
import {printToFileAsync} from 'expo-print';
import {shareAsync} from 'expo-sharing';

import {sharing} from '../../src/native/sharing';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../mocks/reactNativeFs'),
);
jest.mock('expo-print', () => ({printToFileAsync: jest.fn()}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

// Both platforms parse the argument as a URL and read the file at its path.
const getSharedFile = () => {
  const [uri, {mimeType}] = shareAsync.mock.lastCall;
  const path = decodeURIComponent(new URL(uri).pathname);
  return {
    fileName: path.split('/').pop(),
    mimeType,
    text: files.get(path).toString(),
  };
};

beforeEach(() => {
  resetFileSystem();
  printToFileAsync.mockImplementation(async ({html}) => {
    files.set('/app container/Print/random.pdf', Buffer.from(`PDF ${html}`));
    return {uri: 'file:///app%20container/Print/random.pdf'};
  });
});

test('text is shared unchanged, with its name and type', async () => {
  const file = {
    fileName: 'Mühlenstraße #2.csv',
    mimeType: 'text/csv',
    text: '\ufeffName;Höhe\r\n',
  };
  await sharing.shareText(file);
  expect(getSharedFile()).toEqual(file);
});

test('a PDF is shared under the given name', async () => {
  await sharing.sharePdf({fileName: 'Mill Road.pdf', html: 'first'});
  expect(getSharedFile()).toEqual({
    fileName: 'Mill Road.pdf',
    mimeType: 'application/pdf',
    text: 'PDF first',
  });
});

test('a PDF is printed on A4', async () => {
  await sharing.sharePdf({fileName: 'report.pdf', html: ''});
  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({width: 595, height: 842}),
  );
});

test('a second PDF of the same name replaces the first', async () => {
  await sharing.sharePdf({fileName: 'report.pdf', html: 'first'});
  await sharing.sharePdf({fileName: 'report.pdf', html: 'second'});
  expect(getSharedFile().text).toBe('PDF second');
});
