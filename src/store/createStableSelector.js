import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

/** Like createSelector, but returns the previous result while a new one is shallowly equal to it. */
export const createStableSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: {resultEqualityCheck: shallowEqual},
});
