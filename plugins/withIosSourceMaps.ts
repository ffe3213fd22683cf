import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

/**
 * Makes iOS builds write a source map, as Android builds do by default. Hermes then leaves its debug
 * information, about a fifth of the size, out of the bytecode.
 */
const withIosSourceMaps: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(TARGET_TEMP_DIR)/bundle.map"');
    return modConfig;
  });

export default withIosSourceMaps;
