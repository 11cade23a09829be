const ESM_PACKAGES = ['uuid', 'd3-.*', 'internmap'];

const unitProject = {
  displayName: 'unit',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,dev,scripts,plugins,tests}/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

module.exports = { projects: [unitProject] };
