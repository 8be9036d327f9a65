import { execFile } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { EXPO_ENVIRONMENT } from "../../dev/settings.js";

export const runExecutable = promisify(execFile);

/** Creates a directory that is deleted after the current test file. Call it at the top level of that file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "callboard-"));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs the Expo CLI in `projectDirectory` with no settings but `environment`, as on a new machine. */
export function runExpo(projectDirectory, args, environment = {}) {
  const { PATH, HOME } = process.env;
  const env = { PATH, HOME, ...EXPO_ENVIRONMENT, CI: "1", EXPO_NO_DOTENV: "1", ...environment };
  return runExecutable(path.resolve("node_modules/.bin/expo"), args, { cwd: projectDirectory, env });
}
