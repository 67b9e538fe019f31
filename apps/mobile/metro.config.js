const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');
const pushGateway = require('./push-gateway.config');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(dirname(pushGateway));
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === '#push-gateway' ? pushGateway : name, platform);

module.exports = withUniwindConfig(config, {
  cssEntryFile: './src/global.css',
  dtsFile: './src/uniwind-types.d.ts',
});
