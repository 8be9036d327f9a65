import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { checkExportedBundles } from "../checks/appBundle.js";
import { EXPO_ENVIRONMENT } from "../settings.js";
import { CommandError, runCommand, startProcess } from "./command.js";

const SAMPLE_FIREBASE_ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "sample-api-key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "demo-sample",
  EXPO_PUBLIC_FIREBASE_APP_ID: "sample-app-id",
};

// Exports the production app for Android and iOS as Hermes bytecode, checks both bundles and discards them.
runCommand(async () => {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "callboard-export-"));
  process.on("exit", () => rmSync(temporaryDirectory, { recursive: true }));
  const outputDirectory = path.join(temporaryDirectory, "dist");

  // --source-maps moves the debug information out of the bytecode, as Gradle's release build does.
  const args = ["export", "--platform", "android", "--platform", "ios", "--source-maps"];
  const exitCode = await startProcess("expo", [...args, "--output-dir", outputDirectory], {
    // Metro's cache is under TMPDIR. A shared one would carry the inlined sample values into a real build.
    env: { ...EXPO_ENVIRONMENT, ...SAMPLE_FIREBASE_ENVIRONMENT, TMPDIR: temporaryDirectory },
  }).exitCode;
  if (exitCode !== 0) throw new CommandError(`expo export exited with code ${exitCode}`);
  checkExportedBundles(outputDirectory);
});
