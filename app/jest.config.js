const { dirname, join } = require('node:path');

const BABEL_FILES = '\\.[jt]sx?$';
const PUBLISHED_AS_MODULES = 'sonner-native|lucide-react-native|react-error-boundary|uqr|partysocket|valibot';

function projectFor(platform) {
  const preset = require(join(dirname(require.resolve('jest-expo/package.json')), platform, 'jest-preset'));
  const [babel, options] = preset.transform[BABEL_FILES];
  // Jest has no import(), which every screen is loaded with.
  const transformer = [babel, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    resolver: '<rootDir>/test/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/native-modules.js'],
    transform: { [BABEL_FILES]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('.pnpm', PUBLISHED_AS_MODULES),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: '<rootDir>/test/start-stage.js',
  globalTeardown: '<rootDir>/test/stop-stage.js',
  testTimeout: 120_000,
};
