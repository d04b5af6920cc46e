import {createSelector, createSlice, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

const findById = (destinations, id) => destinations.find(destination => destination.id === id);

/** The state is the array of saved destinations, ordered by `sortIndex`. */
export const destinationsSlice = createSlice({
  name: 'destinations',
  initialState: [],
  reducers: {
    destinationAdded(destinations, {payload: destination}) {
      const lastSortIndex = destinations.at(-1)?.sortIndex ?? -1;
      destinations.push({...destination, sortIndex: lastSortIndex + 1});
    },
    destinationUpdated(destinations, {payload: {id, changes}}) {
      Object.assign(findById(destinations, id), changes);
    },
    destinationsSwapped(destinations, {payload: ids}) {
      const [first, second] = ids.map(id => findById(destinations, id));
      [first.sortIndex, second.sortIndex] = [second.sortIndex, first.sortIndex];
      destinations.sort((a, b) => a.sortIndex - b.sortIndex);
    },
    destinationDeleted: (destinations, {payload: {id}}) =>
      destinations.filter(destination => destination.id !== id),
  },
});

export const {destinationAdded, destinationUpdated, destinationsSwapped, destinationDeleted} =
  destinationsSlice.actions;

/** An edit to a destination leaves the identity of a list with these options unchanged. */
const STABLE_LIST_OPTIONS = {
  memoize: lruMemoize,
  memoizeOptions: {resultEqualityCheck: shallowEqual},
};

export const selectDestinations = state => state.destinations;

export const selectDestinationIds = createSelector(
  [selectDestinations],
  destinations => destinations.map(({id}) => id),
  STABLE_LIST_OPTIONS,
);

export const selectSavedCatalogIds = createSelector(
  [selectDestinations],
  destinations => destinations.map(({catalogId}) => catalogId).filter(Boolean),
  STABLE_LIST_OPTIONS,
);

const selectDestinationsById = createSelector(
  [selectDestinations],
  destinations => new Map(destinations.map(destination => [destination.id, destination])),
);

/** Returns undefined for an `id` that is not saved. */
export const selectDestination = (state, id) => selectDestinationsById(state).get(id);
