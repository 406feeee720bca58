const { dirname, join } = require('node:path');

const BABEL_FILES = '\\.[jt]sx?$';
const PUBLISHED_AS_MODULES = 'sonner-native|lucide-react-native|react-error-boundary|uqr|partysocket|valibot';
const ALREADY_COMPILED = 'react-native/Libraries/Renderer/implementations|expo/virtual/streams';

function projectFor(platform) {
  const preset = require(join(dirname(require.resolve('jest-expo/package.json')), platform, 'jest-preset'));
  const [babel, options] = preset.transform[BABEL_FILES];
  const transformer = ['<rootDir>/test/transformer.js', { babel, options }];
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    resolver: '<rootDir>/test/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/timers.js', '<rootDir>/test/native-modules.js'],
    transform: { [BABEL_FILES]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns.map((pattern) => pattern.replace('.pnpm', PUBLISHED_AS_MODULES)),
      ALREADY_COMPILED,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: '<rootDir>/test/start-stage.js',
  globalTeardown: '<rootDir>/test/stop-stage.js',
  testTimeout: 120_000,
  // With a limit, even a lone worker is a process of its own, which Jest ends whatever a test leaves open.
  workerIdleMemoryLimit: '2GB',
  // A worker that has run every file holds over 1 GB, which can take longer to free than Jest's half second.
  workerGracefulExitTimeout: 10_000,
};
