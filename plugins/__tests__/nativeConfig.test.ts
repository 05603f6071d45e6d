import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const PREBUILD_TIMEOUT_MS = 240_000;
const USAGE_KEYS = [
  'NFCReaderUsageDescription',
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
];

let projectDirectory;
let manifest;
let ios;

const readProjectFile = (file) => fs.readFileSync(path.join(projectDirectory, file), 'utf8');
const listAttributes = (elements) => elements.map((element) => element.$);

function runExpo(...args) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readPermissionTexts(language) {
  const strings = readProjectFile(`ios/Spoolsight/Supporting/${language}.lproj/InfoPlist.strings`);
  const entries = [...strings.matchAll(/^(\w+) = "(.+)";$/gm)];
  return Object.fromEntries(entries.map(([, key, text]) => [key, text]));
}

beforeAll(async () => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'spoolsight-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo('prebuild', '--no-install');
  ({ ios } = JSON.parse(runExpo('config', '--type', 'introspect', '--json')));
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  ));
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true, force: true }));

describe('Android', () => {
  function listPermissions(mergeRule) {
    return listAttributes(manifest['uses-permission'])
      .filter((permission) => permission['tools:node'] === mergeRule)
      .map((permission) => permission['android:name'].replace('android.permission.', ''));
  }

  it('requests only the camera, network, NFC and vibration permissions', () => {
    expect(listPermissions(undefined)).toEqual(['CAMERA', 'INTERNET', 'NFC', 'VIBRATE']);
  });

  it('removes the storage, microphone and overlay permissions of libraries', () => {
    expect(listPermissions('remove')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('installs on devices without a camera or NFC', () => {
    expect(listAttributes(manifest['uses-feature'])).toEqual([
      { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
      { 'android:name': 'android.hardware.camera.autofocus', 'android:required': 'false' },
      { 'android:name': 'android.hardware.nfc', 'android:required': 'false' },
    ]);
  });

  it('disables backup and keeps secrets out of device transfers', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('permits cleartext and trusts system and user CAs', () => {
    const xml = readProjectFile('android/app/src/main/res/xml/network_security_config.xml');
    expect(manifest.application[0].$['android:networkSecurityConfig']).toBe(
      '@xml/network_security_config',
    );
    expect(xml).toContain('<base-config cleartextTrafficPermitted="true">');
    expect(xml.match(/src="\w+"/g)).toEqual(['src="system"', 'src="user"']);
  });

  it("removes ML Kit's metrics transport", () => {
    expect(listAttributes(manifest.application[0].service)).toEqual([
      {
        'android:name':
          'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
        'tools:node': 'remove',
      },
    ]);
  });

  it('raises the AsyncStorage size', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=128$/m,
    );
  });

  it('offers English and German as app languages', () => {
    const xml = readProjectFile('android/app/src/main/res/xml/locales_config.xml');
    expect(xml.match(/name="\w+"/g)).toEqual(['name="en"', 'name="de"']);
  });

  it('has a monochrome icon', () => {
    expect(readProjectFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
      '<monochrome',
    );
  });
});

describe('iOS', () => {
  it('allows arbitrary loads with no key that would override it', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  it('asks only for NFC, the camera and the local network', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual(USAGE_KEYS);
  });

  it('has the NFC tag entitlement without NDEF, which the App Store rejects', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.developer.nfc.readersession.formats': ['TAG'] });
  });

  it('installs on devices without a camera or NFC', () => {
    expect(ios.infoPlist.UIRequiredDeviceCapabilities).toEqual(['arm64']);
  });

  it('adopts the scene life cycle', () => {
    expect(readProjectFile('ios/Spoolsight/Info.plist')).toContain('EXExpoAppSceneDelegate');
  });

  it('offers English and German as app languages', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'de']);
  });

  it.each(USAGE_KEYS)('localises %s in English and German', (key) => {
    expect(readPermissionTexts('en')[key]).toBe(ios.infoPlist[key]);
    expect(readPermissionTexts('de')[key]).toMatch(/^Spoolsight .* deine[mn] /);
  });

  it('has dark and tinted icons', () => {
    const { images } = JSON.parse(
      readProjectFile('ios/Spoolsight/Images.xcassets/AppIcon.appiconset/Contents.json'),
    );
    const appearances = images.flatMap((image) => image.appearances ?? []);
    expect(appearances.map(({ value }) => value)).toEqual(['dark', 'tinted']);
  });
});
