const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeStringRegexp = require('escape-string-regexp');

const EXCLUDED_DIRECTORIES = ['server', 'build'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: EXCLUDED_DIRECTORIES.map(
      directory =>
        new RegExp(
          `^${escapeStringRegexp(path.join(__dirname, directory, path.sep))}`,
        ),
    ),
  },
});
