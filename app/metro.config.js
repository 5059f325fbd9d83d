const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const workspace = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Packages are hoisted to the workspace's root, and core sits beside the app.
  watchFolders: [path.join(workspace, 'node_modules'), path.join(workspace, 'core')],
});
