/* global document */

/** Saves a shared file as a download. A PDF is saved as its HTML, to print. */
export const downloadSharedFile = ({fileName, mimeType, text, html}) => {
  const link = document.createElement('a');
  link.download = html === undefined ? fileName : `${fileName}.html`;
  link.href = URL.createObjectURL(
    new Blob([html ?? text], {
      type: html === undefined ? mimeType : 'text/html',
    }),
  );
  link.click();
  URL.revokeObjectURL(link.href);
};
