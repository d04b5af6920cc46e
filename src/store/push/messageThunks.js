import {validate as isUuid} from 'uuid';
import {hasShape, isDate, isString} from '../../api/validators';
import {selectDestination} from '../destinations/destinationsSlice';
import {destinationWritesQueued} from '../sync/writeQueueSlice';
import {showToast} from '../toasts/toastsSlice';
import {alertReceived} from './alertedDatesSlice';
import {dismissPushBanner, selectPushBanner, setPushTarget, showPushBanner} from './messagesSlice';

const isAlert = hasShape({data: hasShape({destinationId: isUuid, date: isDate})});
const hasText = hasShape({title: isString, body: isString});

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
  if (!isAlert(push)) {
    return;
  }
  const {title, body, wasTapped} = push;
  const {destinationId, date} = push.data;
  const isSaved = selectDestination(getState(), destinationId) !== undefined;

  if (isSaved) {
    dispatch(alertReceived({destinationId, date}));
  } else {
    // The server may still have the destination. The write of an unsaved ID deletes it there.
    dispatch(destinationWritesQueued([destinationId]));
  }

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
