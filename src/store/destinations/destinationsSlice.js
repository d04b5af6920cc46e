import {createSelector, createSlice} from '@reduxjs/toolkit';
import {createStableSelector} from '../createStableSelector';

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

export const selectDestinations = state => state.destinations;

export const selectDestinationIds = createStableSelector([selectDestinations], destinations =>
  destinations.map(({id}) => id),
);

export const selectSavedCatalogIds = createStableSelector([selectDestinations], destinations =>
  destinations.map(({catalogId}) => catalogId).filter(Boolean),
);

const selectDestinationsById = createSelector(
  [selectDestinations],
  destinations => new Map(destinations.map(destination => [destination.id, destination])),
);

/** Returns undefined for an `id` that is not saved. */
export const selectDestination = (state, id) => selectDestinationsById(state).get(id);
