import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppTextInput } from '@/components/AppTextInput';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Chip } from '@/components/controls/Chip';
import { playResultHaptic } from '@/components/haptics';
import { SPACING } from '@/constants/tokens';
import { useIsInExtension } from '@/theme/extension';

import type { DialogSheetProps } from './DialogSheets';
import type { PromptOptions } from './dialogStore';
import { Sheet } from './Sheet';

type PromptSheetProps = DialogSheetProps<PromptOptions<unknown>>;

export function PromptSheet({ options, isOpen, close }: PromptSheetProps) {
  const [typedText, setTypedText] = useState<string | null>(null);
  // The sheet measures the screen once, so after a rotation only a new one clears the keyboard.
  const { width } = useWindowDimensions();
  // In a host's window the sheet does not avoid the keyboard, so its field goes to the top.
  const layout = useIsInExtension() ? 'tall' : 'fit';
  return (
    <Sheet
      key={width}
      layout={layout}
      isOpen={isOpen}
      title={options.title}
      icon={options.icon}
      // A stray tap outside must not discard what was typed.
      isLocked={typedText !== null}
      onClose={() => close()}
    >
      <PromptForm
        options={{ ...options, initialText: typedText ?? options.initialText }}
        close={close}
        onEdit={setTypedText}
      />
    </Sheet>
  );
}

interface PromptFormProps extends Omit<PromptSheetProps, 'isOpen'> {
  onEdit(text: string): void;
}

function PromptForm({ options, close, onEdit }: PromptFormProps) {
  const { label, hint, suggestions, keyboardType, submitTitle = 'Set' } = options;
  const [text, setText] = useState(options.initialText);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const note = errorMessage ?? hint;

  function changeText(nextText: string) {
    setText(nextText);
    setErrorMessage(null);
    onEdit(nextText);
  }

  function submitText(submittedText: string) {
    const result = options.parse(submittedText);
    if (result.ok) {
      close(() => options.onSubmit(result.value));
      return;
    }
    setErrorMessage(result.message);
    playResultHaptic(false);
    AccessibilityInfo.announceForAccessibility(result.message);
  }

  return (
    <>
      <View style={styles.field}>
        <AppText variant="caption" color="textSecondary" aria-hidden>
          {label}
        </AppText>
        <AppTextInput
          aria-label={label}
          value={text}
          isInvalid={errorMessage !== null}
          keyboardType={keyboardType}
          autoCapitalize={keyboardType ? 'none' : 'sentences'}
          autoCorrect={false}
          selectTextOnFocus
          disableFullscreenUI
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={changeText}
          onSubmitEditing={() => submitText(text)}
        />
        {note !== undefined && (
          <AppText variant="caption" color={errorMessage ? 'error' : 'textSecondary'}>
            {note}
          </AppText>
        )}
      </View>
      {suggestions && (
        <View style={styles.suggestions}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              title={suggestion}
              label={suggestion}
              onPress={() => submitText(suggestion)}
              style={styles.suggestion}
            />
          ))}
        </View>
      )}
      <ButtonRow>
        <Button title="Cancel" variant="secondary" onPress={() => close()} />
        <Button title={submitTitle} onPress={() => submitText(text)} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap - 2 },
  suggestion: { flexGrow: 1 },
});
