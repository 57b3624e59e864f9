const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Notifications are raised on the device, so the entitlement that expo-notifications adds is not needed.
 * Plugins run from last to first: list this one before it.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
