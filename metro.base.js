const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Takes the project's folder, so that the dev app is bundled exactly as the phone app is.
const configFor = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // A module runs when it is first used and not at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true }
  });

  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true
  });
};

module.exports = configFor;
