const APPLICATION_ID = "com.callboard.app";
const ICON_BACKGROUND_COLOR = "#f97316";
const SPLASH_BACKGROUND_COLOR = "#0f172a";
const CAMERA_PERMISSION_TEXT = "Callboard uses the camera to scan the QR code on a display you are pairing.";

const REQUIRED_VARIABLE_NAMES = [
  "EXPO_PUBLIC_FIREBASE_API_KEY",
  "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
  "EXPO_PUBLIC_FIREBASE_APP_ID",
];

const NATIVE_CONFIG = {
  // Display mode is landscape, and a portrait lock would exclude Android TV.
  orientation: "default",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // An iPad app that supports Split View cannot lock its orientation.
    requireFullScreen: true,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // The saved queue holds customers' names, which must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    // The photo picker and the share sheet need no storage permission.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    "expo-apple-authentication",
    ["expo-audio", { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    [
      "expo-camera",
      { cameraPermission: CAMERA_PERMISSION_TEXT, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Callboard uses the photo you choose as your company logo.",
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 120, backgroundColor: SPLASH_BACKGROUND_COLOR },
    ],
    [
      "react-native-ble-plx",
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: "Callboard uses Bluetooth to print tickets on your receipt printer.",
      },
    ],
    ["./plugins/withAndroidTv", { banner: "./assets/tv-banner.png" }],
    "./plugins/withLargeScreenOrientationLock",
  ],
};

function assertFirebaseVariables(environment) {
  const missingNames = REQUIRED_VARIABLE_NAMES.filter((name) => !environment[name]);
  if (missingNames.length > 0) {
    throw new Error(`A production build needs ${missingNames.join(", ")}. See .env.example.`);
  }
}

// Google redirects to the reversed client id after sign-in.
function getGoogleRedirectSchemes() {
  const clientIds = [process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID, process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID];
  return clientIds.filter(Boolean).map((clientId) => clientId.split(".").reverse().join("."));
}

module.exports = ({ config }) => {
  // Expo sets NODE_ENV to "production" whenever it bundles for release, locally or on EAS.
  if (process.env.NODE_ENV === "production") assertFirebaseVariables(process.env);
  return { ...config, ...NATIVE_CONFIG, scheme: [config.scheme, ...getGoogleRedirectSchemes()] };
};
