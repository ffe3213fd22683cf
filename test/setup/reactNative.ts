import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// With a cold transform cache, the first render of a screen takes far longer than the default 1 s.
configure({ asyncUtilTimeout: 20_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The mocked buttons drop their accessibility props, which makes pressto's buttons unqueryable.
jest.unmock('react-native-gesture-handler/lib/commonjs/components/GestureButtons');

// FlashList renders no rows until it has measured itself. Its own jestSetup.js also replaces
// FlashList with an export that version 2.0 does not have, so only the measurements are mocked.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 60 }),
  };
});

// The test renderer has no native nodes, and every sheet would warn that it finds no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
