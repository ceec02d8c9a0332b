// Exports the production bundles and checks their content and size.
const { execSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');

const OUTPUT_DIRECTORY = 'dist/native';
const MAX_BYTECODE_BYTES = 5_200_000;

execSync(
  `npx expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

const readJson = (fileName) => JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, 'utf8'));

for (const [platform, { bundle }] of Object.entries(readJson('metadata.json').fileMetadata)) {
  const { sources } = readJson(`${bundle}.map`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  const { size } = statSync(`${OUTPUT_DIRECTORY}/${bundle}`);
  console.log(
    `${platform}: ${size} bytes of bytecode, ${sources.length} modules, ${devSources.length} from dev/`,
  );

  if (!sources.includes('/App.js')) {
    throw new Error(`The ${platform} source map lacks /App.js, so its paths cannot be checked`);
  }
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  }
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`The ${platform} bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
}
