/** Generates the iOS and Android projects in a temporary directory, which needs no native SDK. */
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { MEDIA_DIRECTORY_NAME } from '../../src/config/app';
import { PROJECT_ROOT, runExpoTool } from './runExpoTool';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'locales',
  'modules',
  'plugins',
];
const DATABASE_PATH = 'SQLite/';
const MEDIA_PATH = `${MEDIA_DIRECTORY_NAME}/`;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'whichbox-prebuild-'));

const readOutput = (filePath: string) => readFileSync(path.join(outputDirectory, filePath), 'utf8');
const readAndroidFile = (filePath: string) => readOutput(`android/app/src/main/${filePath}`);
const listCaptures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]);

function listBackupPaths(sectionName: string) {
  const section = readAndroidFile('res/xml/data_extraction_rules.xml').split(`${sectionName}>`)[1];
  return listCaptures(section, /<include domain="file" path="(.+?)"/g);
}

before(() => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runExpoTool('expo', ['prebuild', '--no-install'], outputDirectory);
});

after(() => rmSync(outputDirectory, { recursive: true }));

describe('Android project', () => {
  it('declares only the permissions that the app uses', () => {
    const pattern =
      /<uses-permission android:name="android\.permission\.(\w+)"(?! tools:node="remove")/g;

    assert.deepEqual(listCaptures(readAndroidFile('AndroidManifest.xml'), pattern), [
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the microphone permission that libraries declare', () => {
    assert.match(readAndroidFile('AndroidManifest.xml'), /RECORD_AUDIO" tools:node="remove"/);
  });

  it('limits the storage permission to Android 9', () => {
    assert.match(
      readAndroidFile('AndroidManifest.xml'),
      /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"/,
    );
  });

  it('references the backup rules', () => {
    const manifest = readAndroidFile('AndroidManifest.xml');

    assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
    assert.match(manifest, /android:fullBackupContent="@xml\/full_backup_content"/);
  });

  it('includes only the database in cloud backup', () => {
    assert.deepEqual(listBackupPaths('cloud-backup'), [DATABASE_PATH]);
  });

  it('includes the database and the photos in device transfer', () => {
    assert.deepEqual(listBackupPaths('device-transfer'), [DATABASE_PATH, MEDIA_PATH]);
  });

  it('includes the photos only in device transfer on Android 9 to 11', () => {
    const rules = readAndroidFile('res/xml-v28/full_backup_content.xml');

    assert.deepEqual(listCaptures(rules, /path="(.+?)" requireFlags="deviceToDeviceTransfer"/g), [
      MEDIA_PATH,
    ]);
  });
});

describe('iOS project', () => {
  const expectedPermissions = ['Camera', 'PhotoLibrary', 'PhotoLibraryAdd'];
  const listPermissions = (filePath: string) =>
    listCaptures(readOutput(`ios/Whichbox/${filePath}`), /NS(\w+)UsageDescription/g).sort();

  it('declares only the permissions that the app uses', () => {
    // A build phase of expo-dev-launcher removes its LocalNetwork entry from release builds.
    const permissions = listPermissions('Info.plist').filter((name) => name !== 'LocalNetwork');

    assert.deepEqual(permissions, expectedPermissions);
  });

  for (const language of ['en', 'de', 'es', 'fr']) {
    it(`explains every permission in language ${language}`, () => {
      assert.deepEqual(
        listPermissions(`Supporting/${language}.lproj/InfoPlist.strings`),
        expectedPermissions,
      );
    });
  }
});

for (const [platform, modulePlatform] of [
  ['ios', 'apple'],
  ['android', 'android'],
]) {
  describe(`autolinking on ${platform}`, () => {
    const runAutolinking = (command: string, targetPlatform: string) =>
      JSON.parse(
        runExpoTool('expo-modules-autolinking', [command, '--platform', targetPlatform, '--json']),
      );

    it('links the store billing module', () => {
      const modules: { packageName: string }[] = runAutolinking('resolve', modulePlatform).modules;

      assert.ok(modules.some(({ packageName }) => packageName === 'store-billing'));
    });

    it('links ML Kit text recognition', () => {
      const { dependencies } = runAutolinking('react-native-config', platform);

      assert.ok(dependencies['@react-native-ml-kit/text-recognition'].platforms[platform]);
    });
  });
}
