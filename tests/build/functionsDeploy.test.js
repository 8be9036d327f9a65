import { cpSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { LOOPBACK_HOST, PORTS } from "../../dev/settings.js";
import firebaseConfig from "../../firebase.json";
import { createTemporaryDirectory, runExecutable } from "../support/build.js";
import { createUniqueEmail } from "../support/fixtures.js";
import { waitForEmail } from "../support/mailbox.js";

const SETUP_TIMEOUT_MS = 600_000;

const deployDirectory = createTemporaryDirectory();

// What the Firebase CLI uploads, less the developer's own .env files.
function copyUploadedFiles() {
  const { source, ignore } = firebaseConfig.functions;
  for (const name of readdirSync(source).filter((name) => !ignore.includes(name) && !name.startsWith("."))) {
    cpSync(path.join(source, name), path.join(deployDirectory, name), { recursive: true });
  }
}

/** Loads the functions as the CLI does during a deploy, and returns the manifest that it would deploy. */
async function discoverFunctions() {
  const manifestPath = path.join(deployDirectory, "manifest.json");
  await runExecutable(path.join(deployDirectory, "node_modules/.bin/firebase-functions"), ["."], {
    cwd: deployDirectory,
    env: { ...process.env, FUNCTIONS_CONTROL_API: "true", FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath },
  });
  return JSON.parse(readFileSync(manifestPath, "utf8"));
}

let manifest;

beforeAll(async () => {
  await runExecutable(firebaseConfig.functions.predeploy, { shell: true });
  copyUploadedFiles();
  await runExecutable("npm", ["install", "--omit=dev", "--prefer-offline", "--no-audit"], { cwd: deployDirectory });
  manifest = await discoverFunctions();
}, SETUP_TIMEOUT_MS);

test("the uploaded directory exports the four callables and closeDay", () => {
  const callable = { callableTrigger: {}, availableMemoryMb: 256 };

  expect(Object.keys(manifest.endpoints)).toHaveLength(5);
  expect(manifest.endpoints).toMatchObject({
    handleAuthAction: callable,
    handleCompanyAction: callable,
    handleQueueAction: callable,
    handleReportAction: callable,
    closeDay: { scheduleTrigger: { schedule: "*/15 * * * *" } },
  });
});

test("minInstances of handleQueueAction is a deploy parameter that defaults to 0", () => {
  expect(JSON.stringify(manifest.endpoints.handleQueueAction.minInstances)).toContain("params.QUEUE_MIN_INSTANCES");
  expect(manifest.params).toContainEqual(expect.objectContaining({ name: "QUEUE_MIN_INSTANCES", default: 0 }));
});

test("the functions bundle contains only functions/src and domain", () => {
  // esbuild starts each bundled file with a comment that holds its path.
  const sourcePaths = readFileSync(path.join(deployDirectory, "lib/index.js"), "utf8").match(/(?<=^\/\/ )\S+\.js$/gm);

  expect(new Set(sourcePaths.map((sourcePath) => sourcePath.split("/")[0]))).toEqual(new Set(["domain", "functions"]));
});

test("the uploaded functions send a sign-in code through SMTP_URL from MAIL_FROM_ADDRESS", async () => {
  const email = createUniqueEmail();
  const request = {
    data: { action: "requestCode", email },
    rawRequest: { headers: { "x-forwarded-for": LOOPBACK_HOST } },
  };
  const script = `import("./lib/index.js").then(({ handleAuthAction }) => handleAuthAction.run(${JSON.stringify(request)}))`;
  const settings = { SMTP_URL: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`, MAIL_FROM_ADDRESS: "queue@clinic.test" };

  await runExecutable(process.execPath, ["--eval", script], {
    cwd: deployDirectory,
    env: { ...process.env, ...settings },
  });

  await expect(waitForEmail(email)).resolves.toMatchObject({ from: "queue@clinic.test" });
});
