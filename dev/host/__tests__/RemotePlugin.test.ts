import { loadEngineWasm } from '../../engine/nodeEngineModule';
import { WasmPlugin } from '../../engine/WasmPlugin';
import { RemotePlugin } from '../RemotePlugin';

const RATE_ADDRESS = 0;

/** Returns the page's side, and a report from an audio thread whose rate is 50 Hz. */
async function createRemotePlugin() {
  const wasmModule = await loadEngineWasm();
  const audioPlugin = new WasmPlugin(wasmModule);
  audioPlugin.setParameter(RATE_ADDRESS, 50);
  const report = { instanceId: 1, status: audioPlugin.readStatus(0) };
  const sendCall = jest.fn();
  const plugin = new RemotePlugin(wasmModule, sendCall);
  return { plugin, sendCall, report, state: audioPlugin.saveState() };
}

test('a report from before the latest call does not undo it', async () => {
  const { plugin, report, state } = await createRemotePlugin();
  plugin.call({ method: 'setParameter', args: [RATE_ADDRESS, 100] });
  plugin.receiveReport({ ...report, state }, false);
  expect(plugin.mirror.getParameter(RATE_ADDRESS)).toBe(100);
});

test('a state that arrived too early applies with the next current report', async () => {
  const { plugin, report, state } = await createRemotePlugin();
  plugin.receiveReport({ ...report, state }, false);
  plugin.receiveReport(report, true);
  expect(plugin.mirror.getParameter(RATE_ADDRESS)).toBe(50);
});

test('a rejected call throws and is not sent', async () => {
  const { plugin, sendCall } = await createRemotePlugin();
  expect(() => plugin.call({ method: 'restoreState', args: [new Uint8Array(8)] })).toThrow();
  expect(sendCall).not.toHaveBeenCalled();
});
