const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // The emulators' working folders hold copies of the functions' package.json.
    blockList: [/\/\.run\//],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name.replace(/^@domain\//, `${__dirname}/domain/`),
        platform,
      ),
  },
});
