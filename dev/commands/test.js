import { startBackend } from "../backend/startBackend.js";
import { checkIndexUsage } from "../checks/indexUsage.js";
import { startMetro } from "../preview/metro.js";
import { runCommand, startProcess } from "./command.js";
import { assertPortsAreFree, findChromium } from "./prerequisites.js";

// The emulators and Metro need cores too, and more workers only wait for the one Firestore emulator.
const JEST_FLAGS = ["--maxWorkers=2", "--workerIdleMemoryLimit=1500MB"];

// Usage: npm test [-- JEST_ARGUMENTS]
runCommand(async () => {
  const jestArguments = process.argv.slice(2);
  findChromium();
  await assertPortsAreFree(["metro"]);
  await startBackend({ isQuiet: true });
  await startMetro();

  const exitCode = await startProcess("jest", [...JEST_FLAGS, ...jestArguments]).exitCode;
  // A selection of tests may run no query at all.
  if (jestArguments.length === 0) await checkIndexUsage();
  return exitCode;
});
