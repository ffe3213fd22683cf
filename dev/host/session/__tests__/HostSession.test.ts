import { decodeState, encodeState } from '@/plugin/codec/state';
import { decodeStatus } from '@/plugin/codec/status';

import { loadEngineWasm } from '../../../engine/nodeEngineModule';
import { BLOCK_FRAME_COUNT, HostSession } from '../HostSession';
import { describeMessage } from '../midiMessages';

const SAMPLE_RATE = 48_000;

/** One instance, in Pitched MIDI with one voice at 220 Hz. */
async function createSession() {
  const session = new HostSession(await loadEngineWasm(), SAMPLE_RATE);
  session.addInstance(1);
  const state = decodeState(session.takeReport().instances[0]!.state!);
  const patch = { ...state.patch, baseRateHz: 220 };
  const bytes = encodeState({ ...state, outputMode: 'pitchedMidi', patch });
  session.callPlugin(1, { method: 'restoreState', args: [bytes] });

  /** Renders, and returns the report. */
  function runSeconds(seconds: number) {
    const block = new Float32Array(BLOCK_FRAME_COUNT);
    for (let frame = 0; frame < seconds * SAMPLE_RATE; frame += BLOCK_FRAME_COUNT) {
      session.renderBlock(frame / SAMPLE_RATE, block, block);
    }
    return session.takeReport();
  }
  return { session, runSeconds };
}

test('a take holds the note-offs of the stop, and plays back as it was recorded', async () => {
  const { session, runSeconds } = await createSession();
  session.record(1);
  const sent = runSeconds(0.1).messages;
  session.stop();
  sent.push(...runSeconds(0.1).messages);

  session.playBack(1);
  const { messages, recorderActivity } = runSeconds(0.2);

  expect(messages.map(({ bytes }) => bytes)).toEqual(sent.map(({ bytes }) => bytes));
  expect(describeMessage(messages.at(-1)!.bytes)).toBe('Note off A3 (57)');
  expect(recorderActivity).toBe('idle');
});

test('recording while the host plays still captures the held note', async () => {
  const { session, runSeconds } = await createSession();
  session.play();
  runSeconds(0.01);
  session.record(1);
  expect(runSeconds(0.1).recordedNoteCount).toBe(1);
});

test('an interrupted playback leaves no note held', async () => {
  const { session, runSeconds } = await createSession();
  const readHeldNoteCount = () =>
    decodeStatus(runSeconds(0.05).instances[0]!.status, 0).heldNoteCount;
  session.record(1);
  runSeconds(0.5);
  session.playBack(1);
  expect(readHeldNoteCount()).toBe(1);

  session.stop();

  expect(readHeldNoteCount()).toBe(0);
});

test('a report holds the state only after a change', async () => {
  const { session, runSeconds } = await createSession();
  runSeconds(0.01);
  expect(runSeconds(0.01).instances[0]?.state).toBeUndefined();
  session.setSweep({ instanceId: 1, address: 0, from: 100, to: 200 });
  expect(runSeconds(0.01).instances[0]?.state).toBeDefined();
});
