import { act, screen } from '@testing-library/react-native';

const NESTING_DEPTH = 3;

/** Gives every self-measuring view a size, since nothing is laid out under Jest. */
export function layOutContainers({ width = 390, height = 700 } = {}) {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width, height } }, persist() {} };
  for (let depth = 0; depth < NESTING_DEPTH; depth++) {
    const views = screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.onLayout);
    act(() => views.forEach((view) => view.props.onLayout(event)));
  }
}
