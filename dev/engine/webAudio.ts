export const CONTEXT_SAMPLE_RATE = 48_000;

/** Fetches the binary that scripts/preview/buildPreviewAssets.ts serves beside the page. */
export function fetchEngineWasm(): Promise<WebAssembly.Module> {
  return WebAssembly.compileStreaming(fetch('/pulse_engine.wasm'));
}

/** Returns the context time of the frame that is leaving the speaker now. */
export function getAudibleTimeSeconds(context: AudioContext): number {
  const { contextTime = 0, performanceTime = 0 } = context.getOutputTimestamp();
  const hasTimestamp = context.state === 'running' && performanceTime > 0;
  return hasTimestamp ? contextTime + (performance.now() - performanceTime) / 1000 : contextTime;
}
