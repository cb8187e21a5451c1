const APP_ID = "app.hourtally";
const NAVY = "#0B2253";

const isDevelopment = process.env.APP_VARIANT === "development";
// Its own id keeps a build that may use the network away from the release's records.
const appId = isDevelopment ? `${APP_ID}.dev` : APP_ID;

const CAMERA_REASON = "Hourtally uses the camera to scan a paystub. The picture stays on this device.";
const PHOTOS_REASON = "Hourtally reads the paystub photo that you choose. It stays on this device.";

// Metro and React Native's debugging overlay need these.
const DEVELOPMENT_ONLY = ["INTERNET", "SYSTEM_ALERT_WINDOW"];
// Libraries ask for these on behalf of features that the app does not use.
const NEVER_NEEDED = [
  "RECORD_AUDIO",
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "SCHEDULE_EXACT_ALARM",
  "USE_FULL_SCREEN_INTENT",
  "ACCESS_NOTIFICATION_POLICY",
];

const androidPermissions = (names) => names.map((name) => `android.permission.${name}`);

module.exports = {
  name: isDevelopment ? "Hourtally Dev" : "Hourtally",
  slug: "hourtally",
  version: "2.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  // The splash screen's colour, until the app has painted its own.
  backgroundColor: NAVY,
  icon: "./assets/icon.png",
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: "./assets/android-foreground.png",
      monochromeImage: "./assets/android-monochrome.png",
      backgroundColor: NAVY,
    },
    allowBackup: false,
    permissions: androidPermissions(["CAMERA", "POST_NOTIFICATIONS"]),
    blockedPermissions: androidPermissions([...NEVER_NEEDED, ...(isDevelopment ? [] : DEVELOPMENT_ONLY)]),
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    "@react-native-community/datetimepicker",
    "expo-asset",
    "expo-font",
    // The app is in English, and it places things by `left`, which a right-to-left layout would mirror.
    ["expo-localization", { supportsRTL: false }],
    "expo-sqlite",
    // notifee ships its Android core inside the package. Gradle resolves this path from android/app.
    [
      "expo-build-properties",
      {
        android: { extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"] },
        // Built with Xcode 27, an app with no scene manifest stops at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      { cameraPermission: CAMERA_REASON, photosPermission: PHOTOS_REASON, microphonePermission: false },
    ],
    // Apple's own recogniser, which leaves Google's pods and their usage metrics out of the iOS build.
    ["expo-mlkit-ocr", { iosEngine: "vision" }],
    ["expo-splash-screen", { image: "./assets/splash-mark.png", imageWidth: 128, backgroundColor: NAVY }],
    "./plugins/withNotificationIcon",
    "./plugins/withThemedNavigationBar",
    "./plugins/withoutDeviceTransfer",
    "./plugins/withoutICloudBackup",
  ],
};
