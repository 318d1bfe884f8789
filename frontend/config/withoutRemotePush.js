const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications claims Apple's push service, but all our notifications are local. List this before it. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
