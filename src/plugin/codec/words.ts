export function encodeWords(words: readonly number[]): Uint8Array {
  return new Uint8Array(Float64Array.from(words).buffer);
}

/** Copies `bytes`, which may start at any offset of their buffer. Throws on a partial word. */
export function decodeWords(bytes: Uint8Array): Float64Array {
  return new Float64Array(Uint8Array.from(bytes).buffer);
}

/** Reads float64 words in order. Each method throws if its word is missing or does not fit. */
export class WordReader {
  private index = 0;

  constructor(private readonly words: ArrayLike<number>) {}

  readNumber(): number {
    const value = this.words[this.index];
    if (value === undefined) throw new RangeError(`Word ${this.index} is missing.`);
    this.index++;
    return value;
  }

  readBoolean(): boolean {
    return this.readChoice([false, true]);
  }

  /** Reads an index into `choices`. */
  readChoice<Choice>(choices: readonly Choice[]): Choice {
    const value = this.readNumber();
    const choice = choices[value];
    if (choice === undefined) throw new RangeError(`Word ${this.index - 1} is invalid: ${value}.`);
    return choice;
  }

  /** Reads words that have fixed values, such as a magic number and a version. */
  readConstants(expectedWords: readonly number[]): void {
    for (const expected of expectedWords) {
      const value = this.readNumber();
      if (value !== expected) {
        throw new RangeError(`Word ${this.index - 1} is ${value}; expected ${expected}.`);
      }
    }
  }

  readList<Item>(count: number, readItem: () => Item): Item[] {
    const items: Item[] = [];
    while (items.length < count) items.push(readItem());
    return items;
  }
}
