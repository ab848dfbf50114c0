const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Adds the 96-pixel PNG at `icon` as the Android drawable `ic_notification`. Notifee has no plugin. */
function withNotificationIcon(config, { icon }) {
  return withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const { projectRoot, platformProjectRoot } = androidConfig.modRequest;
      const drawableDirectory = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      await mkdir(drawableDirectory, { recursive: true });
      await copyFile(
        path.join(projectRoot, icon),
        path.join(drawableDirectory, 'ic_notification.png'),
      );
      return androidConfig;
    },
  ]);
}

module.exports = withNotificationIcon;
