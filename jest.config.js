const moduleNameMapper = {
  '^@(adapters|core|data|device|features|state|ui)/(.*)$': '<rootDir>/src/$1/$2',
};

/** Prefixes of the packages that ship ES modules or Flow syntax, which Babel must transform. */
const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@maplibre',
  '@exodus',
  'd3-',
  'encoding-sniffer',
  'flatbush',
  'flatqueue',
  'internmap',
  'kdbush',
  'supercluster',
];

const sharedOptions = {
  moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/build/'],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')}))`],
  transform: { '\\.mjs$': 'babel-jest' },
  clearMocks: true,
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/setupReactNative.ts'],
    testMatch: ['<rootDir>/src/device/**/*.test.ts', '<rootDir>/src/**/*.test.tsx'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      testMatch: ['<rootDir>/(src|dev|web|test)/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/device/', '<rootDir>/dev/faults/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
