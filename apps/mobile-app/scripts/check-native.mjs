// Bundles both phone apps and generates their native projects, then checks what the config put in them.
// Nothing is compiled, so it needs no Android SDK and no Xcode.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { rootCertificates } from "node:tls";
import { fileURLToPath } from "node:url";
import configPlugins from "expo/config-plugins.js";

const app = fileURLToPath(new URL("..", import.meta.url));
const scratch = path.join(app, ".cache/native");
const project = path.join(scratch, "project");
const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");

function expo(cwd, args, env = {}) {
  execFileSync(process.execPath, [expoCli, ...args], {
    cwd,
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...env,
    },
  });
}

const read = (...parts) => readFileSync(path.join(project, ...parts), "utf8");

/** In a copy, since prebuild also rewrites package.json. */
function prebuild() {
  mkdirSync(project, { recursive: true });
  for (const name of ["package.json", "app.config.ts", "assets", "plugins"]) {
    cpSync(path.join(app, name), path.join(project, name), { recursive: true });
  }
  const caFile = path.join(scratch, "ca.pem");
  writeFileSync(caFile, rootCertificates[0]);
  expo(project, ["prebuild", "--no-install"], {
    NURSE_CALL_CA_FILE: caFile,
    NURSE_CALL_SERVER_URL: "https://nursecall.example.org",
  });
}

async function checkAndroid() {
  const main = "android/app/src/main";
  const { manifest } =
    await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(project, main, "AndroidManifest.xml")
    );
  const permissions = (removed) =>
    manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  assert.deepEqual(permissions(false), [
    "ACCESS_NETWORK_STATE",
    "CHANGE_NETWORK_STATE",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    "FOREGROUND_SERVICE_MICROPHONE",
    "FOREGROUND_SERVICE_SPECIAL_USE",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "POST_NOTIFICATIONS",
    "RECORD_AUDIO",
    "REQUEST_IGNORE_BATTERY_OPTIMIZATIONS",
    "USE_FULL_SCREEN_INTENT",
    "VIBRATE",
    "WAKE_LOCK",
  ]);
  assert.deepEqual(permissions(true), [
    "CAMERA",
    "READ_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);

  const [application] = manifest.application;
  const service = application.service.find(
    ({ $ }) => $["android:name"] === "app.notifee.core.ForegroundService"
  );
  assert.deepEqual(
    service.$["android:foregroundServiceType"].split("|").sort(),
    ["microphone", "specialUse"]
  );
  assert.equal(
    service.property[0].$["android:name"],
    "android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE"
  );
  assert.equal(application.$["android:allowBackup"], "false");
  assert.equal(application.$["android:enableOnBackInvokedCallback"], "false");
  assert.doesNotMatch(
    read(main, "AndroidManifest.xml"),
    /showWhenLocked/,
    "patient data would show over the lock screen"
  );

  assert.equal(
    application.$["android:networkSecurityConfig"],
    "@xml/network_security_config"
  );
  assert.match(
    read(main, "res/xml/network_security_config.xml"),
    /cleartextTrafficPermitted="false"[^]*@raw\/hospital_ca/
  );
  const tones = readdirSync(path.join(app, "../../packages/config/tones"));
  for (const file of [...tones, "hospital_ca.pem"]) {
    assert.ok(
      existsSync(path.join(project, main, "res/raw", file)),
      `res/raw/${file} is missing`
    );
  }
  assert.ok(
    existsSync(
      path.join(project, main, "res/drawable-xxhdpi/notification_icon.png")
    )
  );
}

function checkIos() {
  const plist = read("ios/NurseCall/Info.plist");
  assert.match(plist, /NSMicrophoneUsageDescription/);
  assert.match(plist, /NSLocalNetworkUsageDescription/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(plist, /<string>nursecall<\/string>/);
}

/** The bundles catch an import that only the web accepts. */
function checkBundles() {
  const output = path.join(scratch, "bundles");
  expo(app, [
    "export",
    "-p",
    "android",
    "-p",
    "ios",
    "--no-bytecode",
    "--no-minify",
    "--max-workers",
    "2",
    "--output-dir",
    output,
  ]);
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(output, "metadata.json"), "utf8")
  );
  const startsService = (platform) =>
    readFileSync(
      path.join(output, fileMetadata[platform].bundle),
      "utf8"
    ).includes("registerForegroundService");
  assert.equal(startsService("android"), true);
  assert.equal(startsService("ios"), false, "notify-kit is not linked on iOS");
}

rmSync(scratch, { recursive: true, force: true });
try {
  prebuild();
  await checkAndroid();
  checkIos();
  checkBundles();
  console.log("The Android and iOS projects and bundles are as expected.");
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
