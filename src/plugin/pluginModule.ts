/**
 * The extension's bridge, an Expo module named `PulsePlugin`. Each function is synchronous and
 * calls the function of pulse_plugin.h that its comment names. For an `instanceId` that the host
 * has destroyed, a read returns an empty array and the other calls do nothing.
 *
 * The view uses it through `createPluginAdapter`. docs/plugin-formats.md defines the bytes.
 */
export interface PulsePluginModule {
  /** `pulse_plugin_read_status`. The view polls it; the bridge sends no events. */
  readStatus(instanceId: number): number[];
  /** `pulse_plugin_save_state`. */
  readState(instanceId: number): Uint8Array;
  /**
   * `pulse_plugin_edit_state`, which applies only what differs between the two states. The bridge
   * then reports the changed parameters to the host. Throws if either state is invalid.
   */
  editState(instanceId: number, baseState: Uint8Array, editedState: Uint8Array): void;
  /** `pulse_plugin_play`. */
  play(instanceId: number): void;
  /** `pulse_plugin_stop`. */
  stop(instanceId: number): void;
  /** `pulse_plugin_panic`. */
  panic(instanceId: number): void;
  /**
   * Returns the library file that the app shares, or no bytes if there is none, and passes it to
   * `pulse_plugin_load_library`.
   */
  readLibrary(instanceId: number): Uint8Array;
}
