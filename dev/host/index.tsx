import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';

import { FONT_ASSETS } from '@/theme/fonts';

import { HostPage } from './components/HostPage';
import { connectHost } from './connectHost';
import { createHostStore } from './hostStore';

/** Renders the plug-in's real view, over its real processor, inside a simulated host. */
export async function startHost(): Promise<void> {
  const [connection] = await Promise.all([connectHost(), loadAsync(FONT_ASSETS)]);
  const store = createHostStore(connection);
  registerRootComponent(() => <HostPage store={store} />);
}
