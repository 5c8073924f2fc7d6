// The screens under React Native's own renderer, with each platform's files.
const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/app', '<rootDir>/src'],
  testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!.*(react-native|expo|tamagui|navigation|@shopify|@siteed|@exodus|bible-passage|fractional-indexing|gifted-charts))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(assets|content)/(.*)$': '<rootDir>/$1/$2',
    // Node's build, which reaches the test server over real HTTP.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
  setupFiles: ['<rootDir>/test/app/support/native-modules.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/end-timers.ts'],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: './test/app/support/start-server.cjs',
  globalTeardown: './test/app/support/stop-server.cjs',
  // Each worker holds the whole app.
  maxWorkers: 2,
  testTimeout: 600_000,
};
