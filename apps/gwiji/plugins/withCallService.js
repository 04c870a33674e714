const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const SERVICE_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE_CAMERA',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
];

/** Lets the foreground service of a live call use the camera and the microphone. Its library declares no type. */
module.exports = function withCallService(config) {
  return withAndroidManifest(
    AndroidConfig.Permissions.withPermissions(config, SERVICE_PERMISSIONS),
    (manifestConfig) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
      application.service = [
        ...(application.service ?? []).filter((service) => service.$['android:name'] !== SERVICE_NAME),
        { $: { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': 'camera|microphone' } },
      ];
      return manifestConfig;
    },
  );
};
