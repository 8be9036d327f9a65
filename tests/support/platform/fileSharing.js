/** `storedFiles` holds each file that has not been deleted, and `sharedFiles` a copy of each file as it was shared. */
export function createFakeFileSharing({ capacity = Infinity, shareError = null } = {}) {
  const storedFiles = new Set();
  const sharedFiles = [];

  function createFile({ fileName, mimeType }) {
    const file = { fileName, mimeType, text: "" };
    storedFiles.add(file);
    return {
      appendText(text) {
        if (file.text.length + text.length > capacity) throw new Error("ENOSPC: no space left on device");
        file.text += text;
      },
      deleteFile: () => storedFiles.delete(file),
      async shareFile() {
        if (shareError) throw shareError;
        sharedFiles.push({ ...file });
      },
    };
  }

  return { createFile, storedFiles, sharedFiles };
}
