/** Records each shared file and passes it to `onShare`. */
export class FakeSharing {
  /** `{fileName, mimeType, text}` for text, `{fileName, mimeType, html}` for a PDF. */
  sharedFiles = [];

  #onShare;

  constructor({onShare} = {}) {
    this.#onShare = onShare;
  }

  shareText = ({fileName, mimeType, text}) =>
    this.#shareFile({fileName, mimeType, text});

  sharePdf = ({fileName, html}) =>
    this.#shareFile({fileName, mimeType: 'application/pdf', html});

  async #shareFile(file) {
    this.sharedFiles.push(file);
    await this.#onShare?.(file);
  }
}
