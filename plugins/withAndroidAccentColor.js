const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Colors Android's date and time dialogs with `primaryColor`. The picker's own plugin makes them light. */
module.exports = function withAndroidAccentColor(config) {
  return withAndroidStyles(config, (stylesConfig) => ({
    ...stylesConfig,
    modResults: AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    }),
  }));
};
