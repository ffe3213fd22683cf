import type { Patch } from '@/domain/patch/types';

/** Where an editor's patch and its undo history live: the Lab, a clip or a plug-in instance. */
export interface PatchDocument {
  getPatch(): Patch;
  subscribe(listener: () => void): () => void;
  edit(change: (patch: Patch) => Patch): void;
  /** Edits between these two calls are one undo step. */
  beginGesture(): void;
  endGesture(): void;
}

/** How an editor makes its patch sound. */
export interface PatchTransport {
  /** Starts the patch unless it already plays. Resolves to whether it plays. */
  ensurePlaying(): Promise<boolean>;
  /** Plays the patch from its time zero. */
  restart(): void;
}
