import {selectCanEnableAlerts, selectIsReadOnly} from '../premium/planRules';
import {requestPushPermission} from '../push/registrationThunks';
import {
  destinationDeleted,
  destinationsSwapped,
  destinationUpdated,
  selectDestination,
  selectDestinationIds,
} from './destinationsSlice';

const selectIsEditable = (state, id) =>
  selectDestination(state, id) !== undefined && !selectIsReadOnly(state, id);

function selectAdjacentId(state, id, offset) {
  const ids = selectDestinationIds(state);
  return ids[ids.indexOf(id) + offset];
}

/** `changes` holds parsed values. The thunk returns 'done' or 'readOnly'. */
export const editDestination = (id, changes) => (dispatch, getState) => {
  if (!selectIsEditable(getState(), id)) {
    return 'readOnly';
  }
  dispatch(destinationUpdated({id, changes}));
  return 'done';
};

/** A move swaps two destinations, so neither may be read-only. `offset` is -1 or 1. */
export const selectCanMoveDestination = (state, id, offset) =>
  selectIsEditable(state, id) && selectIsEditable(state, selectAdjacentId(state, id, offset));

export const moveDestination = (id, offset) => (dispatch, getState) => {
  if (selectCanMoveDestination(getState(), id, offset)) {
    dispatch(destinationsSwapped([id, selectAdjacentId(getState(), id, offset)]));
  }
};

export const deleteDestination = id => destinationDeleted({id});

function selectAlertRestriction(state, id) {
  if (!selectIsEditable(state, id)) {
    return 'readOnly';
  }
  return selectCanEnableAlerts(state, id) ? null : 'limitReached';
}

/** The thunk resolves to 'done', 'readOnly', 'limitReached', 'denied', 'unavailable' or 'failed'. */
export const setAlertsOn = (id, alertsOn) => async (dispatch, getState) => {
  const saveChange = () => dispatch(editDestination(id, {alertsOn}));
  if (!alertsOn) {
    return saveChange();
  }
  const restriction = selectAlertRestriction(getState(), id);
  if (restriction) {
    return restriction;
  }
  const permission = await dispatch(requestPushPermission());
  if (permission !== 'granted') {
    return permission;
  }
  // Another toggle or a lapse can have used up the limit while the permission prompt was open.
  return selectAlertRestriction(getState(), id) ?? saveChange();
};
