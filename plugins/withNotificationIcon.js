const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const ICON_FILE_NAME = 'ic_notification.xml';

/** Adds the monochrome status bar icon that Android notifications require. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await fs.cp(
        path.join(projectRoot, 'assets', ICON_FILE_NAME),
        path.join(platformProjectRoot, 'app/src/main/res/drawable', ICON_FILE_NAME),
      );
      return modConfig;
    },
  ]);
};
