import Divide from 'lucide-react-native/icons/divide';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Piano from 'lucide-react-native/icons/piano';
import Trash from 'lucide-react-native/icons/trash';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import { VOICE_LEVEL_RANGE_DB } from '@/constants/limits';
import { formatDecibels, formatPan } from '@/domain/common/format';
import { formatNote, parseMidiNote } from '@/domain/music/notes';
import { formatRatio, parseRatio } from '@/domain/music/ratios';
import { removeVoice, updateVoice } from '@/domain/patch/edits';
import type { Voice } from '@/domain/patch/types';
import { useDialogs } from '@/modals/dialogStore';
import { getNumberField, getPanField } from '@/modals/promptPresets';
import { usePatchEditorStore } from '@/store/patchEditor/patchEditorStore';

const RATIO_SUGGESTIONS = ['1/1', '6/5', '5/4', '4/3', '3/2', '5/3', '7/4', '2/1', '3/1', '1/2'];
const MIDI_NOTE_SUGGESTIONS = ['Auto', 'C2', 'D2', 'F#2', 'C3', 'C4'];

/** The edits, prompts and menu of one voice strip. `title` is "Voice 2". */
export function useVoiceActions(voiceId: string, title: string) {
  const dialogs = useDialogs();
  const store = usePatchEditorStore();
  const { edit } = store.getState();

  // The actions read the voice when they run, so that an edit does not replace them.
  const getVoice = () => store.getState().patch.voices.find(({ id }) => id === voiceId);

  function changeVoice(changes: Partial<Voice>) {
    edit((patch) => updateVoice(patch, voiceId, changes));
  }

  function promptForRatio() {
    const voice = getVoice();
    if (!voice) return;
    dialogs.prompt({
      title: `${title} ratio`,
      icon: Divide,
      label: 'Ratio',
      hint: '3/2 plays three pulses for every two of the base rate',
      initialText: formatRatio(voice),
      suggestions: RATIO_SUGGESTIONS,
      keyboardType: 'numbers-and-punctuation',
      parse: parseRatio,
      onSubmit: changeVoice,
    });
  }

  function promptForLevel(voice: Voice) {
    dialogs.prompt({
      ...getNumberField(voice.levelDb, VOICE_LEVEL_RANGE_DB, 'dB'),
      title: `${title} level`,
      icon: Volume2,
      label: 'Level',
      onSubmit: (levelDb) => changeVoice({ levelDb }),
    });
  }

  function promptForPan(voice: Voice) {
    dialogs.prompt({
      ...getPanField(voice.pan),
      title: `${title} pan`,
      onSubmit: (pan) => changeVoice({ pan }),
    });
  }

  function promptForMidiNote(initialText: string) {
    dialogs.prompt({
      title: `${title} MIDI note`,
      icon: Piano,
      label: 'Note',
      hint: 'The note that rhythmic MIDI plays for each pulse. Auto follows the ratio above C4.',
      initialText,
      suggestions: MIDI_NOTE_SUGGESTIONS,
      keyboardType: 'default',
      parse: parseMidiNote,
      onSubmit: (midiNote) => changeVoice({ midiNote }),
    });
  }

  function showMenu() {
    const voice = getVoice();
    if (!voice) return;
    const isLastVoice = store.getState().patch.voices.length === 1;
    const noteText = voice.midiNote === undefined ? 'Auto' : formatNote(voice.midiNote);
    dialogs.showMenu({
      title,
      actions: [
        {
          title: voice.muted ? 'Unmute' : 'Mute',
          icon: VolumeX,
          onPress: () => changeVoice({ muted: !voice.muted }),
        },
        {
          title: 'Level',
          icon: Volume2,
          detail: formatDecibels(voice.levelDb),
          onPress: () => promptForLevel(voice),
        },
        {
          title: 'Pan',
          icon: MoveHorizontal,
          detail: formatPan(voice.pan),
          onPress: () => promptForPan(voice),
        },
        {
          title: 'MIDI note',
          icon: Piano,
          detail: noteText,
          onPress: () => promptForMidiNote(noteText),
        },
        {
          title: 'Remove voice',
          icon: Trash,
          detail: isLastVoice ? 'It’s the only one' : undefined,
          isDestructive: true,
          isDisabled: isLastVoice,
          onPress: () => edit((patch) => removeVoice(patch, voiceId)),
        },
      ],
    });
  }

  return { changeVoice, promptForRatio, showMenu };
}
