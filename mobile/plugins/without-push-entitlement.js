const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications asks for remote push, which needs a paid capability. Ours are local.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
