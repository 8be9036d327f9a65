import { createTemporaryDirectory, runExpo } from "../support/build.js";

const FIREBASE_ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "sample-api-key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "demo-sample",
  EXPO_PUBLIC_FIREBASE_APP_ID: "sample-app-id",
};

const outputDirectory = createTemporaryDirectory();

test.each(Object.keys(FIREBASE_ENVIRONMENT))("a production export without %s fails and names it", async (name) => {
  const args = ["export", "--platform", "android", "--output-dir", outputDirectory];

  await expect(runExpo(".", args, { ...FIREBASE_ENVIRONMENT, [name]: "" })).rejects.toMatchObject({
    stderr: expect.stringContaining(`A production build needs ${name}.`),
  });
});
