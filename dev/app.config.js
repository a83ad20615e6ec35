const { expo } = require("../app.json");

// Config plugins and native assets apply only to builds from the repository root.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  platforms: [...expo.platforms, "web"],
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  ios: expo.ios,
  android: { package: expo.android.package },
  experiments: expo.experiments,
};
