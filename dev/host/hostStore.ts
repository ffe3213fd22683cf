import { createStore, type StoreApi } from 'zustand';

import type { PulsePluginModule } from '@/plugin/pluginModule';
import { createStoreContext } from '@/store/createStoreContext';

import type { MidiBytes } from '../engine/WasmPlugin';
import { AUTOMATED_PARAMETERS, type AutomatedParameter } from './automatedParameters';
import type { HostConnection } from './connectHost';
import { createBridge } from './createBridge';
import { RemotePlugin } from './RemotePlugin';
import type { PluginCall } from './session/HostSession';
import {
  DEFAULT_TRANSPORT,
  type HostReport,
  type MonitoredMessage,
  type TransportSettings,
} from './session/types';

const MAX_MONITOR_ROW_COUNT = 40;
/** A glide sends hundreds of bends per second, far more than the page can draw one by one. */
const MONITOR_INTERVAL_MS = 200;

export interface MonitorRow extends MonitoredMessage {
  key: number;
}

type ReportedState = Omit<HostReport, 'messages' | 'instances'>;

/** Actions without an `instanceId` apply to the selected instance. */
export interface HostState extends ReportedState {
  bridge: PulsePluginModule;
  transport: TransportSettings;
  instanceIds: number[];
  selectedId: number;
  /** Newest first. */
  monitorRows: MonitorRow[];
  savedState: Uint8Array | null;
  parameter: AutomatedParameter;
  parameterValue: number;
  isSweeping: boolean;

  addInstance(): void;
  removeInstance(instanceId: number): void;
  selectInstance(instanceId: number): void;
  changeTransport(changes: Partial<TransportSettings>): void;
  play(): void;
  stop(): void;
  record(): void;
  playBack(): void;
  sendMidi(instanceId: number, bytes: MidiBytes): void;
  clearMonitor(): void;
  saveState(): void;
  restoreState(): void;
  loadNextPreset(): void;
  changeAutomation(changes: Partial<Pick<HostState, 'parameter' | 'isSweeping'>>): void;
  setParameterValue(value: number): void;
}

export function createHostStore(connection: HostConnection): StoreApi<HostState> {
  const { wasmModule, sendCommand } = connection;
  const plugins = new Map<number, RemotePlugin>();
  let lastInstanceId = 0;
  const queuedRows: MonitorRow[] = [];
  let lastRowKey = 0;
  let presetLoadCount = 0;

  const store = createStore<HostState>((set, get) => {
    const getSelectedPlugin = () => plugins.get(get().selectedId);
    const callSelectedPlugin = (call: PluginCall) => getSelectedPlugin()?.call(call);

    function queueMonitorRows(messages: MonitoredMessage[]) {
      if (queuedRows.length === 0 && messages.length > 0) {
        setTimeout(showQueuedRows, MONITOR_INTERVAL_MS);
      }
      for (const message of messages) queuedRows.push({ ...message, key: ++lastRowKey });
    }

    function showQueuedRows() {
      const rows = [...queuedRows.splice(0).reverse(), ...get().monitorRows];
      set({ monitorRows: rows.slice(0, MAX_MONITOR_ROW_COUNT) });
    }

    connection.setReportListener(({ messages, instances, ...reportedState }, isCurrent) => {
      for (const report of instances) {
        plugins.get(report.instanceId)?.receiveReport(report, isCurrent);
      }
      queueMonitorRows(messages);
      const parameterValue = getSelectedPlugin()?.mirror.getParameter(get().parameter.address);
      set({ ...reportedState, parameterValue: parameterValue ?? 0 });
    });

    return {
      bridge: createBridge(plugins, connection.getAudibleTimeSeconds),
      transport: DEFAULT_TRANSPORT,
      isPlaying: false,
      beat: 0,
      recorderActivity: 'idle',
      recordedNoteCount: 0,
      instanceIds: [],
      selectedId: 0,
      monitorRows: [],
      savedState: null,
      parameter: AUTOMATED_PARAMETERS[0],
      parameterValue: 0,
      isSweeping: false,

      addInstance() {
        const id = ++lastInstanceId;
        const sendCall = (call: PluginCall) =>
          sendCommand({ method: 'callPlugin', args: [id, call] });
        sendCommand({ method: 'addInstance', args: [id] });
        plugins.set(id, new RemotePlugin(wasmModule, sendCall));
        get().bridge.readLibrary(id);
        set({ instanceIds: [...plugins.keys()] });
        get().selectInstance(id);
      },

      removeInstance(instanceId) {
        sendCommand({ method: 'removeInstance', args: [instanceId] });
        plugins.delete(instanceId);
        set({ instanceIds: [...plugins.keys()] });
        get().selectInstance(Math.max(...plugins.keys()));
      },

      selectInstance(selectedId) {
        set({ selectedId });
        get().changeAutomation({ isSweeping: false });
      },

      changeTransport(changes) {
        const transport = { ...get().transport, ...changes };
        set({ transport });
        sendCommand({ method: 'setTransport', args: [transport] });
      },

      play: () => sendCommand({ method: 'play', args: [] }),
      stop: () => sendCommand({ method: 'stop', args: [] }),
      record: () => sendCommand({ method: 'record', args: [get().selectedId] }),
      playBack: () => sendCommand({ method: 'playBack', args: [get().selectedId] }),
      sendMidi: (...args) => sendCommand({ method: 'sendMidi', args }),
      clearMonitor() {
        queuedRows.length = 0;
        set({ monitorRows: [] });
      },

      saveState: () => set({ savedState: getSelectedPlugin()?.mirror.saveState() }),

      restoreState() {
        const { savedState } = get();
        if (savedState) callSelectedPlugin({ method: 'restoreState', args: [savedState] });
      },

      loadNextPreset() {
        const presetCount = getSelectedPlugin()?.mirror.listPresetNames().length ?? 1;
        callSelectedPlugin({ method: 'loadPreset', args: [presetLoadCount++ % presetCount] });
      },

      changeAutomation(changes) {
        set(changes);
        const { selectedId: instanceId, parameter, isSweeping } = get();
        const { address, range } = parameter;
        const sweep = { instanceId, address, from: range.min, to: range.max };
        sendCommand({ method: 'setSweep', args: [isSweeping ? sweep : null] });
      },

      setParameterValue(parameterValue) {
        set({ parameterValue });
        const { address } = get().parameter;
        callSelectedPlugin({ method: 'setParameter', args: [address, parameterValue] });
      },
    };
  });
  store.getState().addInstance();
  return store;
}

export const [HostContext, useHost, useHostStore] = createStoreContext<HostState>('HostStore');
