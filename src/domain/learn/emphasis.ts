export interface TextSpan {
  text: string;
  /** `**term**` is a term or rule to remember; `*sound*` is to be said aloud. */
  kind: 'plain' | 'term' | 'sound';
}

const MARKED_SPAN_PATTERN = /(\*\*[^*]+\*\*|\*[^*]+\*)/;

export function parseEmphasis(paragraph: string): TextSpan[] {
  return paragraph
    .split(MARKED_SPAN_PATTERN)
    .filter((part) => part !== '')
    .map((part) => {
      if (part.startsWith('**')) return { text: part.slice(2, -2), kind: 'term' };
      if (part.startsWith('*')) return { text: part.slice(1, -1), kind: 'sound' };
      return { text: part, kind: 'plain' };
    });
}
