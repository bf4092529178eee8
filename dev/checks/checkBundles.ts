import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../launcher/paths';
import { RELEASE_VARIABLES, runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];

/** Source map paths start at the project root. */
const DEVELOPMENT_SOURCE =
  /^\/(dev|e2e|test)\/|^\/src\/.*\.test\.|\/node_modules\/(maplibre-gl|react-native-web)\//;

interface Bundle {
  platform: string;
  byteCount: number;
  sources: string[];
}

function readBundle(outputDirectory: string, platform: string): Bundle {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert.ok(fileName, `The ${platform} export holds no Hermes bytecode.`);
  const bundlePath = path.join(directory, fileName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return { platform, byteCount: statSync(bundlePath).size, sources };
}

function exportBundles(projectDirectory: string): Bundle[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'daymark-bundles-'));
  try {
    const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    runExpo(
      ['export', ...platformOptions, '--source-maps', '--output-dir', outputDirectory],
      projectDirectory,
      RELEASE_VARIABLES,
    );
    return PLATFORMS.map((platform) => readBundle(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

function printSummary(entryName: string, { platform, byteCount, sources }: Bundle): void {
  console.log(
    `${entryName} ${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(1)} MB`,
  );
}

for (const bundle of exportBundles(ROOT_DIRECTORY)) {
  // These also confirm the path format on which DEVELOPMENT_SOURCE depends.
  for (const expectedSource of ['/src/device/location/trackingTask.ts', '/app/_layout.tsx']) {
    assert.ok(
      bundle.sources.includes(expectedSource),
      `The release ${bundle.platform} bundle lacks ${expectedSource}.`,
    );
  }
  const developmentSources = bundle.sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  assert.ok(
    developmentSources.length === 0,
    `The release ${bundle.platform} bundle holds development code:\n${developmentSources.join('\n')}`,
  );
  printSummary('release', bundle);
}

for (const bundle of exportBundles(path.join(ROOT_DIRECTORY, 'dev/phone'))) {
  printSummary('dev/phone', bundle);
}
