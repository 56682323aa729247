import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {printToFileAsync} from 'expo-print';
import {shareAsync} from 'expo-sharing';

import {
  convertPathToUri,
  convertUriToPath,
  joinPath,
  replaceFile,
} from './files';

// Files stay here until the system clears the cache, because on Android the
// receiving app can read them after the share sheet has closed.
const EXPORTS_DIRECTORY = `${CachesDirectoryPath}/exports`;

// A4 in points; the default is US Letter. `margins` applies on iOS only, and
// Android takes its margins from the document's @page rule.
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  margins: {top: 36, right: 36, bottom: 36, left: 36},
};

const prepareExportPath = async (fileName) => {
  await mkdir(EXPORTS_DIRECTORY);
  return joinPath(EXPORTS_DIRECTORY, fileName);
};

/** Both functions resolve when the share sheet closes, also after a cancel. */
export const sharing = {
  shareText: async ({fileName, mimeType, text}) => {
    const path = await prepareExportPath(fileName);
    await writeFile(path, text, 'utf8');
    await shareAsync(convertPathToUri(path), {mimeType});
  },

  sharePdf: async ({fileName, html}) => {
    const path = await prepareExportPath(fileName);
    const {uri} = await printToFileAsync({html, ...PAGE_OPTIONS});
    // The printed file has a random name, which the recipient would see.
    await replaceFile(convertUriToPath(uri), path);
    await shareAsync(convertPathToUri(path), {mimeType: 'application/pdf'});
  },
};
