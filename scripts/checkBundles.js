// Builds the iOS and Android production bundles, and fails if either includes a file from dev/ or
// is too large.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { exitWithMessage } = require('./setup');

const MOBILE_DIRECTORY = path.resolve(__dirname, '../mobile');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const MAX_BYTECODE_MEGABYTES = 5;

function readJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

execFileSync(
  'npx',
  ['expo', 'export', '--platform', 'ios', '--platform', 'android', '--source-maps'],
  {
    cwd: MOBILE_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
  },
);

const { fileMetadata } = readJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { bundle } = fileMetadata[platform];
  const ownSources = readJson(`${bundle}.map`).sources.filter(
    (source) => !source.includes('node_modules'),
  );
  if (!ownSources.some((source) => source.endsWith('/mobile/App.js')))
    exitWithMessage(`The source map of the ${platform} bundle does not list App.js`);
  const devSources = ownSources.filter((source) => /\/mobile\/(dev|tests)\//.test(source));
  if (devSources.length > 0)
    exitWithMessage(`The ${platform} bundle includes ${devSources.join(', ')}`);
  const megabytes = fs.statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6;
  if (megabytes >= MAX_BYTECODE_MEGABYTES)
    exitWithMessage(
      `The ${platform} bundle has ${megabytes} MB, the limit is ${MAX_BYTECODE_MEGABYTES} MB`,
    );
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode, no file from dev/`);
}
