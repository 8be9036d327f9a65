const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const PROPERTY_NAME = "android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY";

/**
 * Android 16 ignores the landscape lock of display mode on screens of 600 dp and wider, unless the manifest has this
 * property. It has no effect once the app targets API level 37.
 */
module.exports = function withLargeScreenOrientationLock(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherProperties = (application.property ?? []).filter(({ $ }) => $["android:name"] !== PROPERTY_NAME);
    application.property = [...otherProperties, { $: { "android:name": PROPERTY_NAME, "android:value": "true" } }];
    return modConfig;
  });
};
