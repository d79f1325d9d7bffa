const themeColors = require('../../constants/theme-colors.json');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'DockbellWidget',
  displayName: config.name,
  // The app's own minimum. The plugin's default is 18.0.
  deploymentTarget: '16.4',
  frameworks: ['CoreLocation', 'JavaScriptCore'],
  entitlements: {
    'com.apple.security.application-groups':
      config.ios.entitlements['com.apple.security.application-groups'],
  },
  colors: {
    $accent: themeColors.brand,
    $widgetBackground: themeColors.surface,
    ...Object.fromEntries(
      ['text', 'textMuted', 'brand', 'mechanical', 'ebike', 'dock', 'stale', 'caution'].map(
        (name) => [name, themeColors[name]],
      ),
    ),
  },
});
