const {mergeConfig} = require('@react-native/metro-config');
const projectConfig = require('../../metro.config');

// Both native projects ask for the entry `index`.
module.exports = mergeConfig(projectConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(/^((?:https?:\/\/[^/]+)?)\/index\./, '$1/dev/phone/index.'),
  },
});
