import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, runExpo } from './runExpo';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

// `expo export` empties its output directory, and other tools also write to build/.
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');
const BYTES_PER_MB = 1_000_000;
const MAX_ANDROID_SIZE_MB = 7;
/** Source map paths start at the project root. */
const NON_PRODUCTION_SOURCE = /^\/(dev|tests)\//;

function exportBundles(): ExportMetadata {
  runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
}

function listNonProductionSources(bundlePath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sourceMap.sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
}

function reportViolation(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function checkBundle(platform: Platform, bundlePath: string): void {
  const sizeMb = statSync(bundlePath).size / BYTES_PER_MB;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB`);

  if (platform === 'android' && sizeMb > MAX_ANDROID_SIZE_MB) {
    reportViolation(`The android bundle exceeds ${MAX_ANDROID_SIZE_MB} MB`);
  }
  for (const source of listNonProductionSources(bundlePath)) {
    reportViolation(`The ${platform} bundle contains ${source}`);
  }
}

const { fileMetadata } = exportBundles();
for (const platform of PLATFORMS) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
