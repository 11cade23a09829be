const ESM_PACKAGES = ['uuid', 'd3-.*', 'internmap'];
const NATIVE_PACKAGES = [
  '@?react-native.*',
  '@?expo.*',
  '@gorhom',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
];

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

function getUntransformedPattern(transformedPackages) {
  return `/node_modules/(?!(${transformedPackages.join('|')})/)`;
}

const unitProject = {
  displayName: 'unit',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,dev,scripts,plugins,tests}/**/*.test.ts'],
  moduleNameMapper,
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [getUntransformedPattern(ESM_PACKAGES)],
};

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/screens/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/screen-setup.ts'],
    moduleNameMapper,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      getUntransformedPattern([...ESM_PACKAGES, ...NATIVE_PACKAGES]),
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [unitProject, createScreenProject('ios'), createScreenProject('android')],
  // Each screen test file leaves its module graph in the worker, which then slows down severalfold.
  workerIdleMemoryLimit: '1GB',
};
