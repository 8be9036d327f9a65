import { Directory, File, Paths } from "expo-file-system";
import Share from "react-native-share";

const EXPORT_DIRECTORY_NAME = "exports";

/**
 * Creates an empty UTF-8 file, and deletes the previous one. A shared file cannot be deleted any earlier, because
 * the receiving app may read it after the share sheet has closed.
 */
function createFile({ fileName, mimeType }) {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, fileName);
  file.create();

  return {
    appendText: (text) => file.write(text, { append: true }),
    deleteFile: () => file.delete(),
    shareFile: () => Share.open({ url: file.uri, type: mimeType, subject: fileName, failOnCancel: false }),
  };
}

export function createFileSharingAdapter() {
  return { createFile };
}
