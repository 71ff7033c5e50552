// Checks the output of `expo export` in apps/mobile/dist against the release limits.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'apps/mobile/dist';
const MAX_BUNDLE_MEGABYTES = 6;
const MAX_ASSET_MEGABYTES = 11;
const DEV_SOURCE = /^(?!.*node_modules).*\/(dev|test-utils|__tests__)\//;

type PlatformFiles = Readonly<{ bundle: string; assets: readonly { path: string }[] }>;
type ExportMetadata = Readonly<{ fileMetadata: Record<string, PlatformFiles> }>;
type SourceMap = Readonly<{ sources: readonly string[] }>;

function readExportedJson(filename: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, filename), 'utf8'));
}

function sumMegabytes(filenames: readonly string[]): number {
  const sizes = [...new Set(filenames)].map(
    (filename) => statSync(path.join(EXPORT_DIRECTORY, filename)).size,
  );
  return sizes.reduce((total, size) => total + size, 0) / 1_000_000;
}

function checkSize(name: string, megabytes: number, maxMegabytes: number): void {
  const summary = `${name}: ${megabytes.toFixed(2)} MB; the limit is ${maxMegabytes} MB`;
  if (megabytes > maxMegabytes) {
    throw new Error(summary);
  }
  console.log(summary);
}

function checkSources(platform: string, { sources }: SourceMap): void {
  const devSources = sources.filter((source) => DEV_SOURCE.test(source));
  if (devSources.length > 0) {
    throw new Error(`${platform} bundle contains development sources: ${devSources.join(', ')}`);
  }
  console.log(`${platform} sources: ${sources.length}, none from dev/`);
}

const { fileMetadata } = readExportedJson('metadata.json') as ExportMetadata;
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  checkSize(`${platform} bundle`, sumMegabytes([bundle]), MAX_BUNDLE_MEGABYTES);
  checkSize(
    `${platform} assets`,
    sumMegabytes(assets.map((asset) => asset.path)),
    MAX_ASSET_MEGABYTES,
  );
  checkSources(platform, readExportedJson(`${bundle}.map`) as SourceMap);
}
