const { sep } = require('node:path');

/** The only thing that Babel writes differently for each phone. */
const PLATFORM = 'EXPO_OS';

const madeForBothPhones = new Map();

/** Expo's Babel, spared most of its work on the libraries. */
exports.createTransformer = ({ babel, options }) => {
  const babelWith = (changes) =>
    require(babel).createTransformer({
      ...options,
      caller: { ...options.caller, engine: 'hermes' },
      // Jest has no import(), which every screen is loaded with.
      plugins: ['@babel/plugin-transform-dynamic-import'],
      ...changes,
    });
  const forApp = babelWith({});
  const forLibraries = babelWith({
    // Each of their modules loads when it is first used, and most never are.
    presets: options.presets.map((preset) => [preset, { lazyImports: () => true }]),
    overrides: [{ sourceMaps: false }],
  });
  const babelFor = (path) => (path.includes(`${sep}node_modules${sep}`) ? forLibraries : forApp);

  return {
    getCacheKey: (source, path, context) => babelFor(path).getCacheKey(source, path, context),
    process(source, path, context) {
      const transform = () => babelFor(path).process(source, path, context);
      if (source.includes(PLATFORM)) return transform();
      if (madeForBothPhones.get(path)?.source !== source)
        madeForBothPhones.set(path, { source, made: transform() });
      return madeForBothPhones.get(path).made;
    },
  };
};
