import { readdirSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { startBackend } from "../backend/startBackend.js";
import { launchBrowser } from "../preview/devices.js";
import { startMetro } from "../preview/metro.js";
import { PROFILES, runScene } from "../screenshots/runScene.js";
import { EMULATOR_ENVIRONMENT } from "../settings.js";
import { CommandError, runCommand } from "./command.js";
import { isPortInUse } from "./prerequisites.js";

// Usage: npm run screenshots -- [subject...] [--scene NAME]... [--text usual|longest] [--viewport 390x844]...
const OPTIONS = {
  scene: { type: "string", multiple: true },
  text: { type: "string", multiple: true },
  viewport: { type: "string", multiple: true },
};

/** Returns `requestedNames`, or all of `names` if there are none. */
function selectNames(parameterName, names, requestedNames = []) {
  const unknownName = requestedNames.find((name) => !names.includes(name));
  if (unknownName) throw new CommandError(`${parameterName} "${unknownName}" is not one of: ${names.join(", ")}`);
  return requestedNames.length > 0 ? requestedNames : names;
}

function parseViewport(text) {
  const match = text.match(/^(\d+)x(\d+)$/);
  if (!match) throw new CommandError(`viewport "${text}" is not of the form 390x844`);
  return { width: Number(match[1]), height: Number(match[2]) };
}

async function loadScenes(requestedSubjects, requestedSceneNames) {
  const allSubjects = readdirSync("dev/screenshots/scenes").map((fileName) => path.basename(fileName, ".js"));
  const scenes = [];
  for (const subject of selectNames("subject", allSubjects, requestedSubjects)) {
    const module = await import(`../screenshots/scenes/${subject}.js`);
    scenes.push(...Object.entries(module.scenes).map(([sceneName, scene]) => ({ subject, sceneName, scene })));
  }
  const allSceneNames = scenes.map(({ sceneName }) => sceneName);
  const sceneNames = selectNames("scene", allSceneNames, requestedSceneNames);
  return scenes.filter(({ sceneName }) => sceneNames.includes(sceneName));
}

runCommand(async () => {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const scenes = await loadScenes(positionals, values.scene);
  const texts = selectNames("text", Object.keys(PROFILES), values.text);
  const viewports = values.viewport?.map(parseViewport);

  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const browser = await launchBrowser();
  // The servers of a running `npm run dev` are reused.
  if (!(await isPortInUse("firestore"))) await startBackend({ isQuiet: true });
  if (!(await isPortInUse("metro"))) await startMetro();

  let failureCount = 0;
  for (const { subject, sceneName, scene } of scenes) {
    const outputDirectory = path.join("screenshots", subject);
    for (const text of texts) {
      await runScene(scene, { browser, text, viewports, outputDirectory, sceneName }).catch((error) => {
        failureCount += 1;
        console.error(`${subject} ${sceneName} (${text}) failed: ${error.stack}`);
      });
    }
  }
  return failureCount > 0 ? 1 : 0;
});
