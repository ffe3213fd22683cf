import { loadEngineWasm } from '../nodeEngineModule';
import { WasmInstance } from '../WasmInstance';
import { WasmSampleBuffer } from '../WasmSampleBuffer';

let wasm;
let buffer;

beforeEach(async () => {
  wasm = new WasmInstance(await loadEngineWasm());
  buffer = new WasmSampleBuffer(wasm);
});

test('blocks of one length reuse one view', () => {
  buffer.resize(128);
  const samples = buffer.getSamples();
  buffer.resize(128);
  expect(buffer.getSamples()).toBe(samples);
});

test('the view follows a change of length', () => {
  buffer.resize(128);
  buffer.getSamples();
  buffer.resize(3);
  expect(buffer.getSamples()).toHaveLength(3);
});

test('the samples are still readable after the memory grows', () => {
  buffer.resize(2);
  buffer.getSamples().set([0.5, -0.25]);
  wasm.exports.memory.grow(1);
  expect([...buffer.getSamples()]).toEqual([0.5, -0.25]);
});
