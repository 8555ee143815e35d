// Fails if an exported bundle contains development or test code.
// Usage, in the repository root: node .ci/check-release-sources.js EXPORT_DIRECTORY
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

// In Expo's source maps, / is the project root.
const FORBIDDEN_PATH_PATTERN = /^\/(dev|test|e2e|benchmarks)\/|^\/src\/(.+\/)?__tests__\//;
// Proves that the paths have the form that the pattern expects.
const REQUIRED_PATH = '/src/app.tsx';

function readSourcePaths(exportDirectory, platform) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);
}

for (const platform of ['ios', 'android']) {
  const sourcePaths = readSourcePaths(process.argv[2], platform);
  assert(sourcePaths.includes(REQUIRED_PATH), `The ${platform} source map lacks ${REQUIRED_PATH}`);
  const forbiddenPaths = sourcePaths.filter((sourcePath) =>
    FORBIDDEN_PATH_PATTERN.test(sourcePath),
  );
  assert(
    forbiddenPaths.length === 0,
    `The ${platform} bundle contains ${forbiddenPaths.join(', ')}`,
  );
  console.log(`${platform}: ${sourcePaths.length} modules, none from development or test code`);
}
