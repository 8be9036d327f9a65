import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { CommandError } from "../commands/command.js";

// Below the 8 MB target, so that the check also fails if the full time zone data (0.5 MB more) returns.
const MAX_ANDROID_BUNDLE_BYTES = 7_500_000;

const NON_PRODUCTION_SOURCE = /^\/?(dev|tests|benchmarks)\//;
const LISTED_PACKAGE_COUNT = 15;

function formatMegabytes(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

/** `sources` are a bundle's source paths, relative to the repository root. */
export function assertOnlyProductionSources(sources) {
  if (!sources.some((source) => /^\/?src\//.test(source))) throw new CommandError("sources has no path under src/");
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new CommandError(`A production bundle contains: ${forbiddenSources.join(", ")}`);
  }
}

function listLargestPackages({ sources, sourcesContent }) {
  const lengthByPackage = new Map();
  sources.forEach((source, index) => {
    const packageName = source.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1] ?? "(app)";
    lengthByPackage.set(packageName, (lengthByPackage.get(packageName) ?? 0) + (sourcesContent[index]?.length ?? 0));
  });
  return [...lengthByPackage]
    .sort(([, lengthA], [, lengthB]) => lengthB - lengthA)
    .slice(0, LISTED_PACKAGE_COUNT)
    .map(([packageName, length]) => `  ${formatMegabytes(length)}  ${packageName}`);
}

export function assertWithinSizeBudget(byteCount, sourceMap) {
  if (byteCount <= MAX_ANDROID_BUNDLE_BYTES) return;
  const summary = `The Android bundle exceeds ${formatMegabytes(MAX_ANDROID_BUNDLE_BYTES)}. Largest sources:`;
  throw new CommandError([summary, ...listLargestPackages(sourceMap)].join("\n"));
}

/** Checks the Hermes bundles that `expo export --source-maps` wrote to `outputDirectory`. */
export function checkExportedBundles(outputDirectory) {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"));
  for (const platformName of ["ios", "android"]) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platformName].bundle);
    const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
    const byteCount = statSync(bundlePath).size;
    console.log(`${platformName}: ${formatMegabytes(byteCount)} from ${sourceMap.sources.length} source files`);
    assertOnlyProductionSources(sourceMap.sources);
    if (platformName === "android") assertWithinSizeBudget(byteCount, sourceMap);
  }
}
