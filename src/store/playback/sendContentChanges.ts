import type { AudioEngine, EngineContent } from '@/audio/types';
import type { Patch } from '@/domain/patch/types';

function hasSameStructure(previous: Patch, next: Patch): boolean {
  return (
    previous.baseRateHz === next.baseRateHz &&
    previous.rateCurve === next.rateCurve &&
    previous.voices.length === next.voices.length &&
    previous.voices.every((voice, index) => voice.id === next.voices[index]?.id)
  );
}

/** Sends an edit to the engine. An edit that is not heard, such as a patch's name, sends nothing. */
export function sendContentChanges(
  engine: AudioEngine,
  previous: EngineContent,
  next: EngineContent,
): void {
  const arePatches = previous.kind === 'patch' && next.kind === 'patch';
  if (!arePatches || !hasSameStructure(previous.patch, next.patch)) {
    engine.update(next);
    return;
  }
  const { voices, reverbType, reverbMix } = next.patch;
  voices.forEach((voice, index) => {
    if (voice !== previous.patch.voices[index]) engine.setVoice(index, voice);
  });
  if (reverbType !== previous.patch.reverbType || reverbMix !== previous.patch.reverbMix) {
    engine.setReverb(reverbType, reverbMix);
  }
}
