const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo's import transform adds a getter function for each export, and Babel's does not.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

// @hookform/resolvers loads the CommonJS build, so an ES import would bundle a second copy.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isESMImport = context.isESMImport && moduleName !== 'react-hook-form';
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
};

module.exports = config;
