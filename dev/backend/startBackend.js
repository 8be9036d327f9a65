import { writeFileSync } from "node:fs";
import { createInterface } from "node:readline";
import firebaseConfig from "../../firebase.dev.json" with { type: "json" };
import { CommandError, startProcess } from "../commands/command.js";
import { assertEmulatorPrerequisites, assertPortsAreFree } from "../commands/prerequisites.js";
import { PROJECT_ID } from "../settings.js";
import { startMailServer } from "./mailServer.js";

const EMULATOR_NAMES = ["auth", "firestore", "functions"];
const READY_MESSAGE = "All emulators ready";

const CLI_ENVIRONMENT = {
  FUNCTIONS_DISCOVERY_TIMEOUT: "120",
  METADATA_SERVER_DETECTION: "none",
  // Skips the CLI's check for a newer firebase-functions, which takes 10 s without a network.
  npm_config_offline: "true",
};

// The CLI has no flag for the listening address, and resolves the paths in a configuration from that file's directory.
function writeLanConfig() {
  const config = structuredClone(firebaseConfig);
  for (const name of EMULATOR_NAMES) config.emulators[name].host = "0.0.0.0";
  writeFileSync("firebase.lan.json", JSON.stringify(config));
  return "firebase.lan.json";
}

function startEmulators({ dataDirectory, isOpenToLan }) {
  const args = ["emulators:start", "--only", EMULATOR_NAMES.join(","), "--project", PROJECT_ID];
  args.push("--config", isOpenToLan ? writeLanConfig() : "firebase.dev.json", "--log-verbosity", "QUIET");
  if (dataDirectory) args.push("--import", dataDirectory, "--export-on-exit");
  // Detached from the terminal's Ctrl-C, so that it receives one SIGINT only: a second one aborts the data export.
  return startProcess("firebase", args, { detached: true, stdio: ["ignore", "pipe", "inherit"], env: CLI_ENVIRONMENT });
}

function waitUntilReady({ child, exitCode }, isQuiet) {
  return new Promise((resolve, reject) => {
    let isReady = false;
    createInterface({ input: child.stdout }).on("line", (line) => {
      if (!isReady || !isQuiet) console.log(line);
      if (line.includes(READY_MESSAGE)) {
        isReady = true;
        resolve();
      }
    });
    exitCode.then((code) => reject(new CommandError(`The emulators exited with code ${code} while starting.`)));
  });
}

/**
 * Starts the SMTP server and the Firebase emulators, and returns `{ exitCode }`, a promise of the emulators' exit code.
 * Data is loaded from and saved to `dataDirectory`, if given. `isQuiet` hides the emulators' output after startup.
 */
export async function startBackend({ dataDirectory, isOpenToLan = false, isQuiet = false, onEmail } = {}) {
  assertEmulatorPrerequisites();
  await assertPortsAreFree([...EMULATOR_NAMES, "smtp", "mailbox"]);
  await startMailServer({ onEmail });
  const emulators = startEmulators({ dataDirectory, isOpenToLan });
  await waitUntilReady(emulators, isQuiet);
  return { exitCode: emulators.exitCode };
}
