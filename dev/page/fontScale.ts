import { Dimensions } from 'react-native';

export interface FontScaleControls {
  /** Sets the `fontScale` that layouts read. The text itself keeps its size. */
  setFontScale(fontScale: number): void;
}

/**
 * react-native-web resets `fontScale` to 1 on each resize. Call this before the first render, so
 * that its listener runs ahead of the app's, which receive the same object.
 */
export function createFontScaleControls(): FontScaleControls {
  let simulatedFontScale = 1;
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = simulatedFontScale;
  });
  return {
    setFontScale(fontScale) {
      simulatedFontScale = fontScale;
      window.visualViewport?.dispatchEvent(new Event('resize'));
    },
  };
}
