// Generates the Android and iOS projects in a temporary folder and checks their settings. It compiles nothing.
const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { after, before, describe, test } = require("node:test");
const { AndroidConfig } = require("expo/config-plugins");

const { dependencies } = require("../package.json");

const ROOT = path.join(__dirname, "..");
const PREBUILD_INPUTS = ["package.json", "app.config.js", "assets", "plugins"];
const ANDROID_MAIN = "android/app/src/main";

let project;

const inProject = (...parts) => path.join(project, ...parts);
const read = (...parts) => fs.readFileSync(inProject(...parts), "utf8");

function runTool(script, args, variant) {
  return execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd: project,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", APP_VARIANT: variant },
    encoding: "utf8",
    stdio: "pipe",
  });
}

function prebuild(variant) {
  project = fs.mkdtempSync(path.join(os.tmpdir(), "hourtally-prebuild-"));
  for (const name of PREBUILD_INPUTS) fs.cpSync(path.join(ROOT, name), inProject(name), { recursive: true });
  fs.symlinkSync(path.join(ROOT, "node_modules"), inProject("node_modules"), "junction");
  runTool("expo/bin/cli", ["prebuild", "--no-install"], variant);
}

const removeProject = () => fs.rmSync(project, { recursive: true });

const autolinking = (...args) => JSON.parse(runTool("expo/bin/autolinking", [...args, "--json"]));

async function readManifest() {
  const file = inProject(ANDROID_MAIN, "AndroidManifest.xml");
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
  const permissions = (removed) =>
    manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  return { application: manifest.application[0].$, asked: permissions(false), blocked: permissions(true) };
}

const hasNativeCode = (name, platform) => fs.existsSync(path.join(ROOT, "node_modules", name, platform));

describe("the default build, a release", () => {
  before(() => prebuild());
  after(removeProject);

  for (const platform of ["android", "ios"]) {
    test(`${platform}: every dependency with native code is linked, once`, () => {
      const linked = [
        ...autolinking("resolve", "--platform", platform).modules.map(({ packageName }) => packageName),
        ...Object.keys(autolinking("react-native-config", "--platform", platform).dependencies),
      ];
      const native = Object.keys(dependencies).filter((name) => hasNativeCode(name, platform));
      assert.deepEqual(
        native.filter((name) => !linked.includes(name)),
        [],
      );
      assert.deepEqual(autolinking("verify", "--platform", platform).duplicates, []);
    });
  }

  test("android: no network, microphone or needless permission", async () => {
    const { asked, blocked } = await readManifest();
    assert.deepEqual(asked, ["CAMERA", "POST_NOTIFICATIONS", "VIBRATE"]);
    // Leaving these out is not enough: Gradle merges in whatever a library's manifest asks for.
    for (const name of ["INTERNET", "RECORD_AUDIO", "SYSTEM_ALERT_WINDOW", "SCHEDULE_EXACT_ALARM"]) {
      assert.ok(blocked.includes(name), `${name} is not blocked`);
    }
  });

  test("android: no cloud backup or device transfer", async () => {
    const { application } = await readManifest();
    assert.equal(application["android:allowBackup"], "false");
    assert.equal(application["android:dataExtractionRules"], "@xml/data_extraction_rules");
    const rules = read(ANDROID_MAIN, "res/xml/data_extraction_rules.xml");
    for (const route of ["cloud-backup", "device-transfer"]) {
      for (const domain of ["root", "file", "database", "sharedpref"]) {
        assert.match(rules, new RegExp(`<${route}>.*<exclude domain="${domain}".*</${route}>`, "s"));
      }
    }
  });

  test("android: reminders have notifee's Maven folder and their icon", () => {
    const [, repositories] = read("android/gradle.properties").match(/^android\.extraMavenRepos=(.*)$/m);
    assert.ok(fs.existsSync(inProject("android/app", JSON.parse(repositories)[0].url, "app/notifee/core")));
    assert.ok(fs.existsSync(inProject(ANDROID_MAIN, "res/drawable-xxxhdpi/notification_icon.png")));
  });

  test("android: dialogs and the navigation bar follow the theme, without a restart", () => {
    assert.match(read(ANDROID_MAIN, "res/values/styles.xml"), /name="AppTheme" parent="[\w.]+DayNight/);
    assert.match(read(ANDROID_MAIN, "AndroidManifest.xml"), /configChanges="[^"]*uiMode/);
    const activity = read(ANDROID_MAIN, "java/app/hourtally/MainActivity.kt");
    assert.match(activity, /class MainActivity.*onConfigurationChanged.*isAppearanceLightNavigationBars/s);
    assert.equal(activity.match(/fun onConfigurationChanged/g).length, 1);
  });

  test("both: the splash screen and the window behind it are navy, so nothing flashes white", () => {
    for (const name of ["splashscreen_background", "activityBackground"]) {
      assert.match(read(ANDROID_MAIN, "res/values/colors.xml"), new RegExp(`"${name}">#0B2253<`));
    }
    assert.match(
      read("ios/Hourtally/Info.plist"),
      new RegExp(`BackgroundColor</key>\\s*<integer>${0xff0b2253}<`),
    );
    assert.match(
      read("ios/Hourtally/SplashScreen.storyboard"),
      /key="backgroundColor" name="SplashScreenBackground"/,
    );
  });

  test("both: the layout is never mirrored", () => {
    assert.match(read(ANDROID_MAIN, "res/values/strings.xml"), /supportsRTL"[^>]*>false</);
    assert.match(read("ios/Hourtally/Info.plist"), /supportsRTL<\/key>\s*<false/);
  });

  test("ios: only the camera and photos are asked for, each with the app's own reason", () => {
    const reasons = [...read("ios/Hourtally/Info.plist").matchAll(/NS(\w+)UsageDescription<\/key>\s*(.*)/g)];
    assert.deepEqual(reasons.map(([, subject]) => subject).sort(), ["Camera", "PhotoLibrary"]);
    for (const [, , reason] of reasons) assert.match(reason, /paystub/);
  });

  test("ios: no iCloud backup, and no iCloud or push entitlement", () => {
    assert.match(
      read("ios/Hourtally/AppDelegate.swift"),
      /didFinishLaunching.*documentsDirectory.*isExcludedFromBackup = true.*return super\.application\(application, didFinish/s,
    );
    assert.doesNotMatch(read("ios/Hourtally/Info.plist"), /RCTAsyncStorageExcludeFromBackup/);
    assert.doesNotMatch(read("ios/Hourtally/Hourtally.entitlements"), /<key>/);
  });

  test("ios: a scene manifest, without which an Xcode 27 build stops at launch", () => {
    assert.match(read("ios/Hourtally/Info.plist"), /UIApplicationSceneManifest.*UISceneDelegateClassName/s);
  });

  test("ios: text is read by Apple Vision, without Google's pods", () => {
    assert.match(read("ios/Podfile"), /^ENV\['EXPO_MLKIT_OCR_DISABLE_MLKIT'\] = '1'$/m);
  });

  test("both: the system's style, and no barcode scanner", () => {
    assert.match(read(ANDROID_MAIN, "res/values/strings.xml"), /user_interface_style"[^>]*>automatic</);
    assert.match(read("ios/Hourtally/Info.plist"), /UIUserInterfaceStyle<\/key>\s*<string>Automatic</);
    assert.match(read("android/gradle.properties"), /barcode-scanner-enabled=false/);
    assert.match(read("ios/Podfile.properties.json"), /barcode-scanner-enabled": "false"/);
  });
});

describe("a development build", () => {
  before(() => prebuild("development"));
  after(removeProject);

  test("android: reaches Metro, under an id of its own", async () => {
    const { asked } = await readManifest();
    assert.deepEqual(asked, ["CAMERA", "INTERNET", "POST_NOTIFICATIONS", "SYSTEM_ALERT_WINDOW", "VIBRATE"]);
    assert.match(read("android/app/build.gradle"), /applicationId 'app\.hourtally\.dev'/);
  });
});
