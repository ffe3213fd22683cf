/** Longer than the gap between the taps of a double tap. */
export const REPEATED_TAP_MS = 400;
