const { getDefaultConfig } = require('expo/metro-config');
const writeIconFont = require('./config/iconFont');

module.exports = async () => {
  const config = getDefaultConfig(__dirname);
  const iconFont = await writeIconFont(__dirname);
  config.resolver.assetExts.push('woff2');
  config.resolver.resolveRequest = (context, name, platform) =>
    platform === 'web' && !context.dev && name.endsWith('/Ionicons.ttf')
      ? { type: 'assetFiles', filePaths: [iconFont] }
      : context.resolveRequest(context, name, platform);
  return config;
};
