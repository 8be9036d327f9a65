import pRetry from "p-retry";
import { CommandError, startProcess } from "../commands/command.js";
import { EXPO_ENVIRONMENT, PORTS, PREVIEW_URL } from "../settings.js";

/**
 * Starts Metro for dev/index.js and returns `{ exitCode }` once it listens. `flags` are those of `expo start`. Unless
 * `isInteractive`, it takes no keyboard input and prints only errors.
 */
export async function startMetro({ flags = [], isOpenToLan = false, isInteractive = false } = {}) {
  const args = ["start", "dev", "--dev-client", "--port", String(PORTS.metro), isOpenToLan ? "--lan" : "--localhost"];
  const metro = startProcess("expo", [...args, ...flags], {
    stdio: isInteractive ? "inherit" : ["ignore", "ignore", "inherit"],
    env: { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: String(!isInteractive || !process.stdout.isTTY) },
  });
  const statusResponse = pRetry(() => fetch(`${PREVIEW_URL}/status`), { retries: 240, factor: 1, minTimeout: 500 });
  const exitCode = await Promise.race([statusResponse.then(() => null), metro.exitCode]);
  if (exitCode !== null) throw new CommandError(`Metro exited with code ${exitCode} while starting.`);
  return { exitCode: metro.exitCode };
}
