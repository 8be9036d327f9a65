import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import which from "which";
import { LOOPBACK_HOST, PORTS } from "../settings.js";
import { CommandError } from "./command.js";

export function assertEmulatorPrerequisites() {
  // macOS has a `java` stub on PATH even when no JDK is installed, so it has to be run.
  if (spawnSync("java", ["-version"]).status !== 0) {
    throw new CommandError("java is not on PATH. Install a JDK (version 17 or later) for the Firestore emulator.");
  }
  if (!which.sync("firebase", { nothrow: true })) {
    throw new CommandError("firebase is not on PATH. Install the Firebase CLI: npm install -g firebase-tools@14");
  }
}

/** `portNames` are keys of PORTS. */
export async function assertPortsAreFree(portNames) {
  for (const portName of portNames) {
    const server = createServer().listen(PORTS[portName], LOOPBACK_HOST);
    await once(server, "listening").catch(() => {
      throw new CommandError(`Port ${PORTS[portName]} (${portName}) is in use. Stop the process that listens on it.`);
    });
    await once(server.close(), "close");
  }
}
