/** Compiles the iOS and Android bundles of both entries and reads their source maps. */
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { PROJECT_ROOT, runExpoTool } from './runExpoTool';

const PLATFORMS = ['ios', 'android'];
const PROJECT_DIRECTORIES = { production: '.', dev: 'dev' };
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.|\/(react-native-web|tesseract\.js)\//;

type Entry = keyof typeof PROJECT_DIRECTORIES;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'whichbox-bundles-'));

function exportBundles(entry: Entry) {
  // The Hermes compiler has no Linux Arm build.
  const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
  const args = [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--source-maps', '--output-dir', path.join(outputDirectory, entry)],
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ];
  runExpoTool('expo', args, path.join(PROJECT_ROOT, PROJECT_DIRECTORIES[entry]));
}

/** Returns the bundled modules' paths, each from the project root with a leading slash. */
function listSources(entry: Entry, platform: string): string[] {
  const readJson = (filePath: string) =>
    JSON.parse(readFileSync(path.join(outputDirectory, entry, filePath), 'utf8'));
  const bundlePath = readJson('metadata.json').fileMetadata[platform].bundle;
  return readJson(`${bundlePath}.map`).sources;
}

before(() => {
  exportBundles('production');
  exportBundles('dev');
});

after(() => rmSync(outputDirectory, { recursive: true }));

for (const platform of PLATFORMS) {
  describe(`${platform} bundles`, () => {
    const listDevelopmentSources = (entry: Entry) =>
      listSources(entry, platform).filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));

    it('includes the store billing service in production', () => {
      assert.ok(listSources('production', platform).includes('/src/services/device/billing.ts'));
    });

    it('includes no development or test code in production', () => {
      assert.deepEqual(listDevelopmentSources('production'), []);
    });

    it('includes the fake store in the dev entry', () => {
      assert.ok(listDevelopmentSources('dev').includes('/test/fakes/billing.ts'));
    });
  });
}
