const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { writePublicAssets } = require('./write-public-assets');

// Both `expo start` and `expo export` load this file before they read `public/`.
writePublicAssets(path.join(__dirname, 'public', 'generated'));

module.exports = getDefaultConfig(__dirname);
