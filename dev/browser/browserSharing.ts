import type { Sharing } from '../../src/types';

/** A browser has no share sheet: files are downloaded and text is copied. */
export const browserSharing: Sharing = {
  async shareFile({ uri, fileName }) {
    // Copied, because the caller may remove the stored file as soon as this resolves.
    const content = new Blob([await (await fetch(uri)).arrayBuffer()]);
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(content),
      download: fileName,
    }).click();
  },
  shareText: (text) => navigator.clipboard.writeText(text),
  consumeIncomingFiles: async () => undefined,
  openFile: (file) => browserSharing.shareFile(file),
};
