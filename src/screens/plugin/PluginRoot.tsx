import { useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AnimationClockProvider } from '@/components/AnimationClockProvider';
import { Button } from '@/components/controls/Button';
import { FullScreenMessage } from '@/components/layout/FullScreenMessage';
import { DialogProvider } from '@/modals/DialogProvider';
import { createPluginAdapter } from '@/plugin/createPluginAdapter';
import type { PulsePluginModule } from '@/plugin/pluginModule';
import { PatchEditorContext } from '@/store/patchEditor/patchEditorStore';
import { createPluginStore, PluginContext } from '@/store/plugin/pluginStore';
import { ExtensionContext } from '@/theme/extension';
import { ColorSchemeContext } from '@/theme/theme';

import { PluginView } from './PluginView';

interface PluginRootProps {
  module: PulsePluginModule;
  instanceId: number;
}

/** The view of one plug-in instance. Instances share a JavaScript runtime, and no state. */
export function PluginRoot(props: PluginRootProps) {
  const scheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ExtensionContext value>
          <ColorSchemeContext value={scheme}>
            <ErrorBoundary FallbackComponent={PluginRecovery}>
              <PluginInstance key={props.instanceId} {...props} />
            </ErrorBoundary>
          </ColorSchemeContext>
        </ExtensionContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function PluginInstance({ module, instanceId }: PluginRootProps) {
  const [store] = useState(() => createPluginStore(createPluginAdapter(module, instanceId)));
  const { editor, clock, startPolling } = store.getState();

  useEffect(() => startPolling(), [startPolling]);

  return (
    <PluginContext value={store}>
      <PatchEditorContext value={editor}>
        <AnimationClockProvider feed={clock}>
          <DialogProvider>
            <PluginView />
          </DialogProvider>
        </AnimationClockProvider>
      </PatchEditorContext>
    </PluginContext>
  );
}

function PluginRecovery({ resetErrorBoundary }: FallbackProps) {
  return (
    <FullScreenMessage
      title="The controls couldn’t be shown"
      message="The plug-in keeps playing, and its settings are unchanged."
    >
      <Button title="Show them again" onPress={() => resetErrorBoundary()} />
    </FullScreenMessage>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
