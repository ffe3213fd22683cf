import { createContext, use } from 'react';

export const ExtensionContext = createContext(false);

/**
 * True inside the Audio Unit. There React Native reports a font scale of zero, and the screen's size
 * in place of the view's.
 */
export function useIsInExtension(): boolean {
  return use(ExtensionContext);
}
