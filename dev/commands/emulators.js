import { printEmail } from "../backend/mailServer.js";
import { startBackend } from "../backend/startBackend.js";
import { runCommand } from "./command.js";

runCommand(async () => {
  const backend = await startBackend({ onEmail: printEmail });
  return backend.exitCode;
});
