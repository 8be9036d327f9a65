import { existsSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { printEmail } from "../backend/mailServer.js";
import { startBackend } from "../backend/startBackend.js";
import { createDemoCompany, listDemoLogins } from "../demo/demoCompany.js";
import { startMetro } from "../preview/metro.js";
import { EMULATOR_ENVIRONMENT, FUNCTIONS_URL, PREVIEW_URL } from "../settings.js";
import { runCommand } from "./command.js";
import { assertPortsAreFree } from "./prerequisites.js";

const DATA_DIRECTORY = ".dev-data";
const CLOSE_DAY_INTERVAL_MS = 60_000;

// The Functions emulator never fires a schedule, but serves the scheduled function at this URL.
async function triggerCloseDay() {
  try {
    const response = await fetch(`${FUNCTIONS_URL}/closeDay-0`, { method: "POST" });
    if (!response.ok) console.warn(`closeDay answered with HTTP status ${response.status}`);
  } catch (error) {
    console.warn(`closeDay could not be triggered: ${error.message}`);
  }
}

function printInstructions() {
  const logins = listDemoLogins().map(({ email, role }) => `  ${email.padEnd(26)}${role}`);
  console.log(`
Callboard is running at ${PREVIEW_URL}
Each ?device=NAME is a separate device, such as ${PREVIEW_URL}/?device=tv

Sign in with any new email address, or with one of the demo company's. The code is printed here.
${logins.join("\n")}

Ctrl-C stops everything and saves the data in ${DATA_DIRECTORY}/. Delete that directory to start over.
`);
}

// Usage: npm run dev [-- --lan]. With --lan, every device on the network can reach the emulators and Metro.
runCommand(async () => {
  const isOpenToLan = parseArgs({ options: { lan: { type: "boolean" } } }).values.lan;
  const isFirstStart = !existsSync(path.join(DATA_DIRECTORY, "firebase-export-metadata.json"));
  Object.assign(process.env, EMULATOR_ENVIRONMENT);

  await assertPortsAreFree(["metro"]);
  const backend = await startBackend({ dataDirectory: DATA_DIRECTORY, isOpenToLan, onEmail: printEmail });
  if (isFirstStart) {
    console.log("Creating the demo company...");
    await createDemoCompany();
  }
  setInterval(triggerCloseDay, CLOSE_DAY_INTERVAL_MS);

  const metro = await startMetro({ isOpenToLan, isInteractive: true });
  printInstructions();
  return Promise.race([backend.exitCode, metro.exitCode]);
});
