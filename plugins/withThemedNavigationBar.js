const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

// Before Android 10 the bar has a ground of its own, which does not change.
const FOLLOW_THEME = `  override fun onConfigurationChanged(newConfig: android.content.res.Configuration) {
    super.onConfigurationChanged(newConfig)
    if (android.os.Build.VERSION.SDK_INT < android.os.Build.VERSION_CODES.Q) return
    val night = newConfig.uiMode and android.content.res.Configuration.UI_MODE_NIGHT_MASK
    androidx.core.view.WindowInsetsControllerCompat(window, window.decorView).isAppearanceLightNavigationBars =
      night != android.content.res.Configuration.UI_MODE_NIGHT_YES
  }`;

/** React Native styles Android's navigation bar once, at launch, before the theme in Settings is known. */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: FOLLOW_THEME,
      tag: "navigation-bar-follows-theme",
      anchor: /class MainActivity .*\{/,
      offset: 1,
      comment: "//",
    }).contents;
    return mod;
  });
