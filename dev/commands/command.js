import { spawn } from "node:child_process";
import { once } from "node:events";
import { constants } from "node:os";

/** An expected failure, which `runCommand` prints as one line with no stack trace. */
export class CommandError extends Error {}

const runningProcesses = new Set();

/**
 * Starts a child process that `runCommand` stops when the command ends. `exitCode` is a promise, and
 * `options` are those of `child_process.spawn`, with `env` added to this process's environment.
 */
export function startProcess(executable, args, { env, ...options } = {}) {
  const child = spawn(executable, args, { stdio: "inherit", env: { ...process.env, ...env }, ...options });
  const exitCode = once(child, "exit").then(([code]) => code ?? 1);
  const runningProcess = { child, exitCode };
  runningProcesses.add(runningProcess);
  child.once("exit", () => runningProcesses.delete(runningProcess));
  return runningProcess;
}

function stopProcesses() {
  return Promise.allSettled(
    [...runningProcesses].map(({ child, exitCode }) => {
      child.kill("SIGINT");
      return exitCode;
    }),
  );
}

// The listeners stay registered: npm forwards Ctrl-C too, and a second signal must not interrupt the shutdown.
function waitForSignal() {
  return new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
  });
}

/** Runs `main`, which may return an exit code, until it ends or is interrupted. Then stops every child process. */
export async function runCommand(main) {
  // After an uncaught exception, which would otherwise leave the children running.
  process.on("exit", stopProcesses);
  try {
    process.exitCode = await Promise.race([waitForSignal(), main()]);
  } catch (error) {
    const isExpected = error instanceof CommandError || String(error.code).startsWith("ERR_PARSE_ARGS");
    console.error(isExpected ? error.message : error);
    process.exitCode = 1;
  }
  await stopProcesses();
  process.exit();
}
