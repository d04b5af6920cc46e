import {getTimeZone} from 'react-native-localize';
import {getDeviceLanguage} from '../../i18n/language';
import {selectProfile} from '../profile/profileSlice';
import {selectPushToken} from '../push/registrationSlice';

export function buildDeviceBody(state, platform) {
  const {alertThreshold, quietStart, quietEnd, ridingStyle} = selectProfile(state);
  return {
    pushToken: selectPushToken(state),
    platform,
    alertThreshold,
    quietStart,
    quietEnd,
    ridingStyle,
    timeZone: getTimeZone(),
    language: getDeviceLanguage(),
  };
}

export function buildDestinationBody(destination) {
  const {name, lat, lon, catalogId, elevationM, bearingDeg, shaded, alertsOn} = destination;
  return {name, lat, lon, catalogId, elevationM, bearingDeg, shaded, alertsOn};
}
