import { MIDI_CHANNEL_COUNT } from '@/constants/limits';

import { createChunkHeader, END_OF_TRACK, type MetaEvent } from './standardMidiFile';

const BLOCK_BYTES = 64 * 1024;
/** A delta time of four bytes, a status byte and two data bytes. */
const MAX_MESSAGE_BYTES = 7;
const META_STATUS = 0xff;
const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;

type Message = [status: number, data1: number, data2: number];

/** Encodes one `MTrk` chunk from channel messages in time order. */
export class TrackEncoder {
  private readonly fullBlocks: Uint8Array[] = [];
  private block = new Uint8Array(BLOCK_BYTES);
  private blockOffset = 0;
  private tick = 0;

  /** A channel plays one note at a time. */
  private readonly noteOnTicks = new Int32Array(MIDI_CHANNEL_COUNT).fill(-1);
  /**
   * Messages that wait for the next tick: a note-off that would give its note no length, and
   * whatever follows it on its channel. `deferredChannels` has one bit for each such channel.
   */
  private deferredMessages: Message[] = [];
  private deferredChannels = 0;

  /** `metaEvents` open the track at tick 0. */
  constructor(metaEvents: readonly MetaEvent[]) {
    for (const event of metaEvents) this.writeMetaEvent(0, event);
  }

  /** Runs once per event without a JIT, so its common path allocates nothing. */
  addMessage(tick: number, status: number, data1: number, data2: number): void {
    if (this.deferredChannels !== 0) this.writeDeferredMessages(tick);
    const channel = status & 0x0f;
    const type = status & 0xf0;
    if (
      (this.deferredChannels & (1 << channel)) !== 0 ||
      (type === NOTE_OFF && this.noteOnTicks[channel] === tick)
    ) {
      this.deferredChannels |= 1 << channel;
      this.deferredMessages.push([status, data1, data2]);
      return;
    }
    if (type === NOTE_ON) this.noteOnTicks[channel] = tick;

    if (this.blockOffset > BLOCK_BYTES - MAX_MESSAGE_BYTES) this.startBlock();
    const { block } = this;
    const offset = writeVariableLength(block, this.blockOffset, tick - this.tick);
    block[offset] = status;
    block[offset + 1] = data1;
    block[offset + 2] = data2;
    this.blockOffset = offset + 3;
    this.tick = tick;
  }

  /** Ends the track at `endTick` or after its last message, and returns the chunk in pieces. */
  finish(endTick: number): Uint8Array[] {
    this.writeDeferredMessages(Infinity);
    this.writeMetaEvent(Math.max(0, endTick - this.tick), END_OF_TRACK);
    const blocks = [...this.fullBlocks, this.block.subarray(0, this.blockOffset)];
    const byteCount = blocks.reduce((count, block) => count + block.length, 0);
    return [createChunkHeader('MTrk', byteCount), ...blocks];
  }

  private writeDeferredMessages(untilTick: number): void {
    while (this.deferredChannels !== 0 && this.tick < untilTick) {
      const messages = this.deferredMessages;
      const nextTick = this.tick + 1;
      this.deferredMessages = [];
      this.deferredChannels = 0;
      for (const message of messages) this.addMessage(nextTick, ...message);
    }
  }

  private writeMetaEvent(deltaTicks: number, { type, data }: MetaEvent): void {
    // Two bytes and two variable-length numbers precede the data.
    if (this.blockOffset + 10 + data.length > BLOCK_BYTES) this.startBlock();
    const typeOffset = writeVariableLength(this.block, this.blockOffset, deltaTicks);
    this.block.set([META_STATUS, type], typeOffset);
    const dataOffset = writeVariableLength(this.block, typeOffset + 2, data.length);
    this.block.set(data, dataOffset);
    this.blockOffset = dataOffset + data.length;
  }

  private startBlock(): void {
    this.fullBlocks.push(this.block.subarray(0, this.blockOffset));
    this.block = new Uint8Array(BLOCK_BYTES);
    this.blockOffset = 0;
  }
}

/** Writes `value`, below 2²⁸, seven bits to a byte. Returns the offset after it. */
function writeVariableLength(bytes: Uint8Array, offset: number, value: number): number {
  let nextOffset = offset;
  if (value >= 1 << 21) bytes[nextOffset++] = (value >> 21) | 0x80;
  if (value >= 1 << 14) bytes[nextOffset++] = (value >> 14) | 0x80;
  if (value >= 1 << 7) bytes[nextOffset++] = (value >> 7) | 0x80;
  bytes[nextOffset] = value & 0x7f;
  return nextOffset + 1;
}
