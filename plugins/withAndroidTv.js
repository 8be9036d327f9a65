const fs = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const LAUNCHER_CATEGORY = "android.intent.category.LAUNCHER";
const TV_LAUNCHER_CATEGORY = "android.intent.category.LEANBACK_LAUNCHER";
const BANNER_NAME = "tv_banner";

// Google Play treats each as required, by default or because a permission implies it, and would hide the app from TVs.
const OPTIONAL_FEATURES = [
  "android.hardware.bluetooth",
  "android.hardware.bluetooth_le",
  "android.hardware.camera",
  "android.hardware.camera.autofocus",
  "android.hardware.faketouch",
  "android.hardware.location",
  "android.hardware.location.gps",
  "android.hardware.location.network",
  "android.hardware.screen.portrait",
  "android.hardware.touchscreen",
  "android.hardware.wifi",
  "android.software.leanback",
];

function getName(element) {
  return element.$["android:name"];
}

/** Replaces the elements that have the names of `newElements`, so that a repeated prebuild adds no duplicate. */
function mergeElements(elements = [], newElements) {
  const newNames = newElements.map(getName);
  return [...elements.filter((element) => !newNames.includes(getName(element))), ...newElements];
}

function addTvSupport(androidManifest) {
  const { manifest } = androidManifest;
  const features = OPTIONAL_FEATURES.map((name) => ({ $: { "android:name": name, "android:required": "false" } }));
  manifest["uses-feature"] = mergeElements(manifest["uses-feature"], features);

  AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest).$["android:banner"] = `@drawable/${BANNER_NAME}`;

  const intentFilters = AndroidConfig.Manifest.getMainActivityOrThrow(androidManifest)["intent-filter"];
  const launcherFilter = intentFilters.find(({ category }) => category?.map(getName).includes(LAUNCHER_CATEGORY));
  launcherFilter.category = mergeElements(launcherFilter.category, [{ $: { "android:name": TV_LAUNCHER_CATEGORY } }]);
}

async function copyBanner({ projectRoot, platformProjectRoot }, banner) {
  const drawableDirectory = path.join(platformProjectRoot, "app/src/main/res/drawable-xhdpi");
  await fs.mkdir(drawableDirectory, { recursive: true });
  await fs.copyFile(path.resolve(projectRoot, banner), path.join(drawableDirectory, `${BANNER_NAME}.png`));
}

/** Lets the phone build install and launch on Android TV. `banner` is the path of a 320 by 180 PNG. */
module.exports = function withAndroidTv(config, { banner }) {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    addTvSupport(modConfig.modResults);
    return modConfig;
  });
  return withDangerousMod(configWithManifest, [
    "android",
    async (modConfig) => {
      await copyBanner(modConfig.modRequest, banner);
      return modConfig;
    },
  ]);
};
