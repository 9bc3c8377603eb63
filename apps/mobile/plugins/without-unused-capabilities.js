const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Takes back two iOS capabilities that libraries add and the app does not use: push, from
 * expo-notifications, and the `fetch` background mode, from expo-task-manager. The background
 * task runs in the `processing` mode.
 *
 * Expo applies these edits in reverse order, so this plugin is listed before both libraries.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutUnusedCapabilities(config) {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    const modes = mod.modResults.UIBackgroundModes ?? [];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });
};
