import { File } from "expo-file-system";
import Share from "react-native-share";
import { createFileSharingAdapter } from "../../src/platform/fileSharing";

jest.mock("react-native-share", () => ({ open: jest.fn() }));

async function shareText(fileName, chunks) {
  const file = createFileSharingAdapter().createFile({ fileName, mimeType: "text/csv" });
  chunks.forEach((chunk) => file.appendText(chunk));
  await file.shareFile();
  const [options] = Share.open.mock.lastCall;
  return { options, storedFile: new File(options.url), deleteFile: file.deleteFile };
}

test("shares a file that holds every appended chunk, and treats a dismissal as no failure", async () => {
  const { options, storedFile } = await shareText("report.csv", ["label\r\n", "Hòa Bình\r\n"]);

  expect(options).toMatchObject({
    url: expect.stringMatching(/^file:.*\/report\.csv$/),
    type: "text/csv",
    failOnCancel: false,
  });
  expect(await storedFile.text()).toBe("label\r\nHòa Bình\r\n");
});

test("a new file deletes the previous one", async () => {
  const { storedFile } = await shareText("first.csv", ["a"]);

  await shareText("second.csv", ["b"]);

  expect(storedFile.exists).toBe(false);
});

test("deleteFile removes the file", async () => {
  const { storedFile, deleteFile } = await shareText("report.csv", ["a"]);

  deleteFile();

  expect(storedFile.exists).toBe(false);
});
