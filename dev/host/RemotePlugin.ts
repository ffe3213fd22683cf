import { invokeMethod } from '../engine/methodCall';
import { WasmPlugin } from '../engine/WasmPlugin';
import type { PluginCall } from './session/HostSession';
import type { InstanceReport } from './session/types';

/** The PULSE_PLUGIN_STATUS_* indices that differ between the two threads. */
const STATE_REVISION_INDEX = 0;
const SECONDS_UNTIL_AUDIBLE_INDEX = 11;

/**
 * The page's side of an instance on the audio thread. The extension's bridge is synchronous, but a
 * worklet can only answer later, so a second processor, which never renders, mirrors the state.
 */
export class RemotePlugin {
  /** Read from this; change it only through `call`. */
  readonly mirror: WasmPlugin;
  private status: number[];
  private unappliedState: Uint8Array | undefined;

  constructor(
    wasmModule: WebAssembly.Module,
    private readonly sendCall: (call: PluginCall) => void,
  ) {
    this.mirror = new WasmPlugin(wasmModule);
    this.status = this.mirror.readStatus(0);
  }

  /** Throws, and sends nothing, if the processor rejects the call. */
  call(call: PluginCall): void {
    invokeMethod(this.mirror, call);
    this.sendCall(call);
  }

  /** A report is current if it reflects every call. An older state would undo the latest edit. */
  receiveReport({ status, state }: InstanceReport, isCurrent: boolean): void {
    this.unappliedState = state ?? this.unappliedState;
    this.status = status;
    if (!isCurrent || !this.unappliedState) return;
    this.mirror.restoreState(this.unappliedState);
    this.unappliedState = undefined;
  }

  readStatus(audibleTimeSeconds: number): number[] {
    const mirrorStatus = this.mirror.readStatus(0);
    return this.status.map((value, index) => {
      if (index === STATE_REVISION_INDEX) return mirrorStatus[index] ?? value;
      return index === SECONDS_UNTIL_AUDIBLE_INDEX ? value - audibleTimeSeconds : value;
    });
  }
}
