import type { OutputInterruption, PulseEngineModule } from '../../modules/pulse-engine/src/types';

type InterruptionListener = Parameters<PulseEngineModule['addListener']>[1];

/** The state of a phone's audio output, with the refusals and interruptions that it can raise. */
export class SimulatedOutput {
  isOpen = false;
  /** While true, opening fails as it does during a phone call. */
  isBusy = false;
  private readonly listeners = new Set<InterruptionListener>();

  constructor(private readonly stopEngine: () => void) {}

  open(): void {
    if (this.isBusy) {
      throw Object.assign(new Error('The audio output is in use.'), { code: 'busy' });
    }
    this.isOpen = true;
  }

  close(): void {
    this.isOpen = false;
  }

  /** Like the native module, closes the output and stops the engine before it reports. */
  interrupt(reason: OutputInterruption): void {
    if (!this.isOpen) return;
    this.close();
    this.stopEngine();
    this.listeners.forEach((listener) => listener({ reason }));
  }

  addListener(listener: InterruptionListener): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
}
