import assert from 'node:assert/strict';
import { once } from 'node:events';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import configPlugins from 'expo/config-plugins.js';

import { spawnExpo } from '../dev/support/expo.js';
import { resolveProjectPath } from '../dev/support/paths.js';

// Generates the native projects in a temporary directory, which needs no SDK, and checks them.

const { AndroidConfig } = configPlugins;
const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins'];

let projectDirectory;

const readProjectFile = (filePath) => readFile(path.join(projectDirectory, filePath), 'utf8');
const readInfoPlist = () => readProjectFile('ios/Lineset/Info.plist');
const readAppDelegate = () => readProjectFile('ios/Lineset/AppDelegate.swift');
const readAndroidManifest = () =>
  AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );

async function listPermissions({ isRemoved }) {
  const { manifest } = await readAndroidManifest();
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

before(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'lineset-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    await cp(resolveProjectPath(input), path.join(projectDirectory, input), { recursive: true });
  }
  await symlink(resolveProjectPath('node_modules'), path.join(projectDirectory, 'node_modules'));
  const expoProcess = spawnExpo(['prebuild', projectDirectory, '--no-install'], {
    env: { CI: '1' },
  });
  const [exitCode] = await once(expoProcess, 'exit');
  assert.equal(exitCode, 0, `expo prebuild failed with exit code ${exitCode}`);
});

after(() => rm(projectDirectory, { recursive: true, force: true }));

test('iOS declares the scene delegate', async () => {
  assert.match(await readInfoPlist(), /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
});

test('the iOS app delegate provides the factory that the scene delegate starts', async () => {
  const appDelegate = await readAppDelegate();

  assert.match(appDelegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /startReactNative/);
});

test('iOS excludes the document directory from backup at launch', async () => {
  assert.match(
    await readAppDelegate(),
    /didFinishLaunchingWithOptions launchOptions[^]*isExcludedFromBackup = true[^]*return super\.application\(application, didFinish/,
  );
});

test('iOS asks only for the camera', async () => {
  const descriptions = (await readInfoPlist()).match(/NS\w+UsageDescription/g);

  assert.deepEqual(descriptions, ['NSCameraUsageDescription']);
});

test('iOS translates the camera prompt into Spanish', async () => {
  const strings = await readProjectFile('ios/Lineset/Supporting/es.lproj/InfoPlist.strings');

  assert.match(strings, /NSCameraUsageDescription.*la cámara/);
});

test('iOS permits the background task', async () => {
  const infoPlist = await readInfoPlist();

  assert.match(infoPlist, /BGTaskSchedulerPermittedIdentifiers/);
  assert.match(infoPlist, /<string>processing<\/string>/);
});

test("both platforms register the sign-in redirect's scheme", async () => {
  assert.match(await readInfoPlist(), /CFBundleURLSchemes<\/key>\s*<array>\s*<string>lineset</);
  assert.ok(AndroidConfig.Scheme.hasScheme('lineset', await readAndroidManifest()));
});

test('Android disables backup', async () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAndroidManifest());

  assert.equal(application.$['android:allowBackup'], 'false');
});

test('Android requests only the camera, the network and vibration', async () => {
  assert.deepEqual(await listPermissions({ isRemoved: false }), ['CAMERA', 'INTERNET', 'VIBRATE']);
});

test('Android removes the permissions that libraries would merge in', async () => {
  assert.deepEqual(await listPermissions({ isRemoved: true }), [
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test("Android raises AsyncStorage's size", async () => {
  assert.match(
    await readProjectFile('android/gradle.properties'),
    /AsyncStorage_db_size_in_MB=100/,
  );
});
