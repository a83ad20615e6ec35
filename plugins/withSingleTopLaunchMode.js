const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * With the default "singleTask", returning from a banking app through the
 * launcher closes Google Play's purchase sheet.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withSingleTopLaunchMode(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
      manifestConfig.modResults,
    );
    activity.$["android:launchMode"] = "singleTop";
    return manifestConfig;
  });
};
