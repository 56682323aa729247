import {FakeDownloads} from '../../dev/FakeDownloads';
import {
  buildFirmwareImage,
  buildFirmwareRelease,
} from '../../dev/firmwareImage';

export const IMAGE = buildFirmwareImage({version: '1.83', bodySize: 20000});
export const RELEASE = buildFirmwareRelease({version: '1.83', image: IMAGE});

/**
 * A download service and the `files` that its server holds, by URL. It starts
 * with RELEASE's file.
 */
export const createFirmwareServer = () => {
  const files = new Map([[RELEASE.fileUrl, IMAGE]]);
  const fetchFile = jest.fn(async (url) => ({
    ok: files.has(url),
    status: files.has(url) ? 200 : 404,
    arrayBuffer: async () => files.get(url).slice().buffer,
  }));
  return {files, fetchFile, downloads: new FakeDownloads({fetchFile})};
};

/** Returns a copy of `bytes` with the byte at `offset` changed. */
export const corruptByte = (bytes, offset) =>
  bytes.map((byte, index) => (index === offset ? 255 - byte : byte));
