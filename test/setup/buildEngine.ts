import { buildEngineWasm } from '../../scripts/wasm/buildEngineWasm';

/** Jest's global setup. Building here keeps each test worker from compiling the engine itself. */
export default async function buildEngine() {
  await buildEngineWasm();
}
