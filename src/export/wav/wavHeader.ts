export const WAV_HEADER_BYTES = 44;

const CHANNEL_COUNT = 2;
const BITS_PER_SAMPLE = 24;
/** Even, so the data chunk never needs RIFF's padding byte. */
export const WAV_FRAME_BYTES = (CHANNEL_COUNT * BITS_PER_SAMPLE) / 8;

const PCM_FORMAT_TAG = 1;
const FORMAT_CHUNK_BYTES = 16;
/** A chunk's size leaves out its own tag and size field. */
const CHUNK_HEADER_BYTES = 8;

/** The RIFF header, `fmt ` chunk and `data` chunk header of stereo 24-bit PCM. */
export function createWavHeader(sampleRate: number, dataByteCount: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const encoder = new TextEncoder();
  header.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, WAV_HEADER_BYTES - CHUNK_HEADER_BYTES + dataByteCount, true);
  header.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, FORMAT_CHUNK_BYTES, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * WAV_FRAME_BYTES, true);
  view.setUint16(32, WAV_FRAME_BYTES, true);
  view.setUint16(34, BITS_PER_SAMPLE, true);
  header.set(encoder.encode('data'), 36);
  view.setUint32(40, dataByteCount, true);
  return header;
}
