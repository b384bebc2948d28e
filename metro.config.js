const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');

// Metro's terminal reporter calls this function, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, {resolve, reject}));
  return resolvers;
};

const IGNORED_DIRECTORIES = ['.dev', 'build', 'screenshots', 'server', 'test-results'];

/** Anchored at the project root, because packages have `build` and `server` directories too. */
function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/[^\w]/g, '\\$&');
  return new RegExp(`^${escapedPath}([\\\\/].*)?$`);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern)},
});

module.exports = withSentryConfig(config, {includeWebReplay: false, includeWebFeedback: false});
