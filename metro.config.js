const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

/** Matches the contents of a top-level directory. */
function createDirectoryPattern(directory) {
  const directoryPath = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${directoryPath.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro would otherwise crawl and watch the server's packages and the build output.
  resolver: { blockList: ['server', 'out', 'test-results'].map(createDirectoryPattern) },
});
