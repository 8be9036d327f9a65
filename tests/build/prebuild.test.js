import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { createTemporaryDirectory, runExpo } from "../support/build.js";

const PROJECT_FILES = ["app.config.js", "app.json", "assets", "package.json", "plugins"];

const projectDirectory = createTemporaryDirectory();
const resolveProjectPath = (relativePath) => path.join(projectDirectory, relativePath);
const getName = (element) => element.$["android:name"];
const readPlist = (fileName) => plist.parse(readFileSync(resolveProjectPath(`ios/Callboard/${fileName}`), "utf8"));

beforeAll(async () => {
  for (const name of PROJECT_FILES) cpSync(name, resolveProjectPath(name), { recursive: true });
  symlinkSync(path.resolve("node_modules"), resolveProjectPath("node_modules"));
  await runExpo(projectDirectory, ["prebuild", "--no-install"], {
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "123-ios.apps.googleusercontent.com",
  });
});

describe("the generated Android manifest", () => {
  let manifest;
  let application;
  let activity;

  function listPermissions({ isRemoved }) {
    return [...manifest["uses-permission"], ...manifest["uses-permission-sdk-23"]]
      .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
      .map((permission) => getName(permission).replace("android.permission.", ""))
      .sort();
  }

  beforeAll(async () => {
    const manifestPath = resolveProjectPath("android/app/src/main/AndroidManifest.xml");
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
    [application] = manifest.application;
    [activity] = application.activity;
  });

  test("requests only the permissions that the app uses", () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "BLUETOOTH",
      "BLUETOOTH_ADMIN",
      "BLUETOOTH_CONNECT",
      "BLUETOOTH_SCAN",
      "CAMERA",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "VIBRATE",
    ]);
  });

  test("removes the unused permissions that libraries add", () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      "READ_EXTERNAL_STORAGE",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("scans for printers without the location permission from Android 12 on", () => {
    const scanPermission = manifest["uses-permission"].find((element) => getName(element).endsWith("BLUETOOTH_SCAN"));

    expect(scanPermission.$["android:usesPermissionFlags"]).toBe("neverForLocation");
    expect(manifest["uses-permission-sdk-23"].map(({ $ }) => $["android:maxSdkVersion"])).toEqual(["30", "30"]);
  });

  test("declares no service", () => {
    expect(application.service).toBeUndefined();
  });

  test("excludes the app's data from cloud backups", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  test("lists the app in both the phone launcher and the TV launcher", () => {
    expect(activity["intent-filter"][0].category.map(getName)).toEqual([
      "android.intent.category.LAUNCHER",
      "android.intent.category.LEANBACK_LAUNCHER",
    ]);
  });

  test("names a TV banner that exists", () => {
    expect(application.$["android:banner"]).toBe("@drawable/tv_banner");
    expect(existsSync(resolveProjectPath("android/app/src/main/res/drawable-xhdpi/tv_banner.png"))).toBe(true);
  });

  test.each([
    "android.hardware.bluetooth",
    "android.hardware.camera",
    "android.hardware.location",
    "android.hardware.touchscreen",
    "android.software.leanback",
  ])("does not require %s", (featureName) => {
    expect(manifest["uses-feature"]).toContainEqual({
      $: { "android:name": featureName, "android:required": "false" },
    });
  });

  test("locks no orientation", () => {
    expect(activity.$["android:screenOrientation"]).toBe("unspecified");
  });

  test("lets display mode lock the landscape orientation on an Android 16 tablet", () => {
    expect(application.property).toContainEqual({
      $: { "android:name": "android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY", "android:value": "true" },
    });
  });
});

describe("the generated iOS project", () => {
  test("explains only the permissions that the app uses, in the app's own words", () => {
    const usageEntries = Object.entries(readPlist("Info.plist")).filter(([key]) => key.endsWith("UsageDescription"));

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSBluetoothAlwaysUsageDescription: expect.stringContaining("receipt printer"),
      NSCameraUsageDescription: expect.stringContaining("QR code"),
      NSPhotoLibraryUsageDescription: expect.stringContaining("company logo"),
      // A build phase of expo-dev-client removes this one from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining("Expo Dev Launcher"),
    });
  });

  test("declares no background mode", () => {
    expect(readPlist("Info.plist").UIBackgroundModes).toBeUndefined();
  });

  test("lets display mode lock the landscape orientation", () => {
    expect(readPlist("Info.plist")).toMatchObject({
      UIRequiresFullScreen: true,
      UISupportedInterfaceOrientations: expect.arrayContaining(["UIInterfaceOrientationLandscapeLeft"]),
    });
  });

  test("registers the redirect scheme of the configured Google client id", () => {
    const schemes = readPlist("Info.plist").CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);

    expect(schemes).toContain("com.googleusercontent.apps.123-ios");
  });

  test("has the Sign in with Apple entitlement", () => {
    expect(readPlist("Callboard.entitlements")["com.apple.developer.applesignin"]).toEqual(["Default"]);
  });
});
