const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');
const {
  releaseProjectFault,
  releaseProjectFile,
} = require('./scripts/lib/releaseProject');

function resolveRequest(context, name, platform) {
  if (!context.dev && name.endsWith('/project.json')) {
    const fault = releaseProjectFault();
    if (fault) {
      throw new Error(fault);
    }
    return { type: 'sourceFile', filePath: releaseProjectFile };
  }
  return context.resolveRequest(
    context,
    name.replace(/^@domain\//, `${__dirname}/domain/`),
    platform,
  );
}

module.exports = withSentryConfig(
  mergeConfig(getDefaultConfig(__dirname), {
    // These hold copies of the functions' package.json.
    resolver: { blockList: [/\/(\.run|dist\/emulated)\//], resolveRequest },
  }),
  { includeWebReplay: false, includeWebFeedback: false, optionsFile: false },
);
