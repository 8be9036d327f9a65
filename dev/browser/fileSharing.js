function createFile({ fileName, mimeType }) {
  const chunks = [];

  async function downloadFile() {
    const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  }

  return { appendText: (text) => chunks.push(text), deleteFile: () => chunks.splice(0), shareFile: downloadFile };
}

/** Collects a file in memory, and downloads it in place of the share sheet. */
export function createBrowserFileSharing() {
  return { createFile };
}
