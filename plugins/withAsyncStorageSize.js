const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

const DATABASE_SIZE_MB = "256";

/**
 * Raises AsyncStorage's Android database limit from its 6 MB default.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      DATABASE_SIZE_MB,
    );
    return gradleConfig;
  });
};
