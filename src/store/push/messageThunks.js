import {validate as isUuid} from 'uuid';
import {hasShape, isDate, isString} from '../../api/validators';
import {selectDestination} from '../destinations/destinationsSlice';
import {refreshForecasts} from '../forecasts/refreshForecasts';
import {showToast} from '../toasts/toastsSlice';
import {alertReceived} from './alertedDatesSlice';
import {dismissPushBanner, selectPushBanner, setPushTarget, showPushBanner} from './messagesSlice';

const isAlert = hasShape({destinationId: isUuid, date: isDate});
const hasText = hasShape({title: isString, body: isString});

/** `otherAlerts` is optional, and holds `destinationId:date` pairs joined by commas. */
function parseOtherAlerts({otherAlerts}) {
  const pairs = isString(otherAlerts) ? otherAlerts.split(',') : [];
  return pairs
    .map(pair => pair.split(':'))
    .map(([destinationId, date]) => ({destinationId, date}))
    .filter(isAlert);
}

const applyAlerts = alerts => (dispatch, getState) => {
  const savedAlerts = alerts.filter(alert => selectDestination(getState(), alert.destinationId));
  savedAlerts.forEach(alert => dispatch(alertReceived(alert)));
  // Even a recent cache can predate the model run that the server scored.
  const destinationIds = [...new Set(savedAlerts.map(alert => alert.destinationId))];
  dispatch(refreshForecasts({destinationIds, isForced: true}));
};

function openAlert({destinationId, date}) {
  return (dispatch, getState) => {
    if (selectDestination(getState(), destinationId)) {
      dispatch(setPushTarget({destinationId, date}));
    } else {
      dispatch(showToast({code: 'pushForDeletedRoad'}));
    }
  };
}

/** Handles a message from the push service. One with malformed `data` is ignored. */
export const receivePush = push => (dispatch, getState) => {
  if (!isAlert(push?.data)) {
    return;
  }
  const {title, body, wasTapped} = push;
  const {destinationId, date} = push.data;
  const isSaved = selectDestination(getState(), destinationId) !== undefined;

  dispatch(applyAlerts([{destinationId, date}, ...parseOtherAlerts(push.data)]));
  if (wasTapped) {
    dispatch(openAlert({destinationId, date}));
  } else if (isSaved && hasText(push)) {
    dispatch(showPushBanner({title, body, destinationId, date}));
  }
};

export const openPushBanner = () => (dispatch, getState) => {
  const banner = selectPushBanner(getState());
  if (banner) {
    dispatch(dismissPushBanner());
    dispatch(openAlert(banner));
  }
};
