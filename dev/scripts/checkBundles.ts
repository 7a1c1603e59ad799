import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

const EXPORT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 4_800_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|tests|benchmarks)\//;

const bundleSchema = v.object({ bundle: v.string() });
const metadataSchema = v.object({
  fileMetadata: v.object({ ios: bundleSchema, android: bundleSchema }),
});
const sourceMapSchema = v.object({ sources: v.array(v.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = v.parse(sourceMapSchema, readJson(`${bundlePath}.map`));
  // Proves that paths are relative to the project root, as DEVELOPMENT_SOURCE assumes.
  if (!sources.includes('/index.ts')) {
    throw new Error(`The ${platform} source map does not list /index.ts`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  const { size } = statSync(bundlePath);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`
    );
  }
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, no development code`);
}

const { fileMetadata } = v.parse(
  metadataSchema,
  readJson(path.join(EXPORT_DIRECTORY, 'metadata.json'))
);
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkBundle(platform, path.join(EXPORT_DIRECTORY, bundle));
}
