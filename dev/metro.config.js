const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

require('tsx/cjs');
const { addPrintEndpoint } = require('./server/print-endpoint');

const config = getDefaultConfig(__dirname);

// app/, src/ and node_modules/ lie outside this project root.
config.watchFolders = [path.dirname(__dirname)];
config.server.enhanceMiddleware = addPrintEndpoint;

module.exports = config;
