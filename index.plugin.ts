// Entry of the Audio Unit's view. The extension embeds the fonts, and starts one root per instance.

import { requireNativeModule } from 'expo';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import type { PulsePluginModule } from './src/plugin/pluginModule';
import { PluginRoot } from './src/screens/plugin/PluginRoot';

const pluginModule = requireNativeModule<PulsePluginModule>('PulsePlugin');

function OverpulsePlugin({ instanceId }: { instanceId: number }) {
  return createElement(PluginRoot, { module: pluginModule, instanceId });
}

AppRegistry.registerComponent('OverpulsePlugin', () => OverpulsePlugin);
