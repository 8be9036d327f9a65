import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { connect } from "node:net";
import which from "which";
import { PORTS } from "../settings.js";
import { CommandError } from "./command.js";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

export function assertEmulatorPrerequisites() {
  // macOS has a `java` stub on PATH even when no JDK is installed, so it has to be run.
  if (spawnSync("java", ["-version"]).status !== 0) {
    throw new CommandError("java is not on PATH. Install a JDK (version 17 or later) for the Firestore emulator.");
  }
  if (!which.sync("firebase", { nothrow: true })) {
    throw new CommandError("firebase is not on PATH. Install the Firebase CLI: npm install -g firebase-tools@14");
  }
}

export function findChromium() {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = candidates.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new CommandError("Chromium was not found. Install it on PATH, or set CHROMIUM_PATH.");
  return executablePath;
}

/** `portName` is a key of PORTS. Connects to "localhost", because a server may listen on either of its addresses. */
export async function isPortInUse(portName) {
  const socket = connect(PORTS[portName], "localhost");
  const isConnected = await once(socket, "connect").then(
    () => true,
    () => false,
  );
  socket.destroy();
  return isConnected;
}

export async function assertPortsAreFree(portNames) {
  for (const portName of portNames) {
    if (await isPortInUse(portName)) {
      throw new CommandError(`Port ${PORTS[portName]} (${portName}) is in use. Stop the process that listens on it.`);
    }
  }
}
