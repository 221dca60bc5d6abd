const PURE_FOLDERS = '<rootDir>/src/lib/(music|band|sampler|formats)/';

const aliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native', '@react-native', 'expo', '@expo', '@react-navigation', 'standard-navigation',
  'tamagui', '@tamagui', '@shopify/flash-list', '@vexflow-fonts',
];

const pure = {
  displayName: 'lib',
  testEnvironment: 'node',
  roots: ['<rootDir>/src/lib', '<rootDir>/scripts'],
  testRegex: '(src/lib/(music|band|sampler|formats)|scripts)/.*\\.test\\.ts$',
  transform: { '\\.ts$': '<rootDir>/test/support/esbuild-transform.js' },
  moduleNameMapper: aliases,
  // Reading a global through Jest's sandbox is slow enough to dominate audio loops.
  sandboxInjectedGlobals: ['Math'],
};

function phone(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: [PURE_FOLDERS],
    setupFilesAfterEnv: ['<rootDir>/test/support/phone-setup.js'],
    transform: { '\\.(bank|otf|ttf)$': '<rootDir>/test/support/asset-transform.js' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: aliases,
    sandboxInjectedGlobals: ['Math'],
  };
}

module.exports = { projects: [pure, phone('ios'), phone('android')], testTimeout: 120_000, workerIdleMemoryLimit: '2GB' };
