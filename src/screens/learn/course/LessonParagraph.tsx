import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { FONT_FAMILY, SPACING } from '@/constants/tokens';
import { parseEmphasis } from '@/domain/learn/emphasis';

export function LessonParagraph({ text }: { text: string }) {
  // A no-break space keeps a figure and its unit on one line.
  const spans = parseEmphasis(text.replaceAll(' Hz', '\u00a0Hz'));
  return (
    <AppText style={styles.paragraph}>
      {spans.map((span, index) =>
        span.kind === 'plain' ? (
          span.text
        ) : (
          <AppText
            key={index}
            color={span.kind === 'term' ? 'accentText' : 'textPrimary'}
            style={styles.emphasis}
          >
            {span.text}
          </AppText>
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: SPACING.xs },
  emphasis: { fontFamily: FONT_FAMILY.medium },
});
