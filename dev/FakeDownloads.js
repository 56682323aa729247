const createDownloadError = (code, message) =>
  Object.assign(new Error(message), {code});

/**
 * Downloads into memory. Unlike the phone's adapter it accepts HTTP, which the
 * emulators serve. `fetchFile` has fetch's signature and resolves to
 * `{ok, status, arrayBuffer()}`.
 */
export class FakeDownloads {
  /** The bytes of each file name. */
  files = new Map();

  #fetchFile;

  constructor({fetchFile = (url, options) => fetch(url, options)} = {}) {
    this.#fetchFile = fetchFile;
  }

  download = async ({url, fileName, maxBytes, onProgress, signal}) => {
    const {response, bytes, networkError} = await this.#fetchBytes(url, signal);
    if (signal?.aborted) {
      throw createDownloadError('cancelled', 'Download was cancelled');
    }
    if (networkError) {
      throw createDownloadError('network', networkError.message);
    }
    if (!response.ok) {
      throw createDownloadError('httpStatus', `HTTP status ${response.status}`);
    }
    if (bytes.length > maxBytes) {
      throw createDownloadError('tooLarge', `File exceeds ${maxBytes} bytes`);
    }
    onProgress?.(bytes.length);
    this.files.set(fileName, bytes);
  };

  readFile = async (fileName) => this.files.get(fileName) ?? null;

  removeFile = async (fileName) => {
    this.files.delete(fileName);
  };

  async #fetchBytes(url, signal) {
    try {
      const response = await this.#fetchFile(url, {signal});
      const bytes = response.ok
        ? new Uint8Array(await response.arrayBuffer())
        : null;
      return {response, bytes};
    } catch (networkError) {
      return {networkError};
    }
  }
}
