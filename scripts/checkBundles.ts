import { execFileSync } from 'node:child_process';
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
/** Matches a path from the project root that neither the app nor the functions may contain. */
const FORBIDDEN_SOURCE = /^\/(dev|staff|tests)\//;

function exportBundles(): ExportMetadata {
  runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
}

function listAppSources(bundlePath: string): string[] {
  return JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
}

/** Runs the build that a deploy runs, and lists the files that it bundles. */
function listFunctionSources(): string[] {
  const metafilePath = path.join(OUTPUT_DIRECTORY, 'functions.json');
  execFileSync(
    'npm',
    ['run', 'build', '--workspace=functions', '--', `--metafile=${metafilePath}`],
    {
      cwd: PROJECT_ROOT,
    },
  );
  const { inputs } = JSON.parse(readFileSync(metafilePath, 'utf8'));
  return Object.keys(inputs).map((input) => path.posix.join('/functions', input));
}

function reportViolation(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function checkSources(bundleName: string, sources: string[]): void {
  // If the paths had another form, FORBIDDEN_SOURCE would silently match nothing.
  if (!sources.some((source) => source.startsWith('/src/domain/'))) {
    reportViolation(`The ${bundleName} bundle lists no source under /src/domain/`);
  }
  for (const source of sources.filter((candidate) => FORBIDDEN_SOURCE.test(candidate))) {
    reportViolation(`The ${bundleName} bundle contains ${source}`);
  }
}

function checkBundle(platform: Platform, bundlePath: string): void {
  const sizeMb = statSync(bundlePath).size / BYTES_PER_MB;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB`);

  if (platform === 'android' && sizeMb > MAX_ANDROID_SIZE_MB) {
    reportViolation(`The android bundle exceeds ${MAX_ANDROID_SIZE_MB} MB`);
  }
  checkSources(platform, listAppSources(bundlePath));
}

const { fileMetadata } = exportBundles();
for (const platform of PLATFORMS) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
checkSources('functions', listFunctionSources());
