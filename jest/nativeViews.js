import {act, screen} from '@testing-library/react-native';

/** Returns the mounted host components named `componentName`, such as 'RNMapsMarker'. */
export function listNativeViews(componentName) {
  return screen.UNSAFE_queryAllByType(componentName);
}

/** Returns the last mounted host component named `componentName`: the one on the top screen. */
export function getNativeView(componentName) {
  return screen.UNSAFE_getAllByType(componentName).at(-1);
}

/** Calls an event prop of a host component as its native view would. */
export function emitNativeEvent(componentName, propName, nativeEvent = {}) {
  const event = {nativeEvent, persist: jest.fn(), isDefaultPrevented: () => false};
  act(() => {
    getNativeView(componentName).props[propName](event);
  });
}
