import {getTimeZone} from 'react-native-localize';
import {getPreferredLanguage} from '../../i18n/language';
import {selectProfile} from '../profile/profileSlice';
import {selectPushToken} from '../push/registrationSlice';

/**
 * A phone set to a fixed offset reports a name such as GMT+01:00. IANA's fixed zones have the
 * opposite sign and whole hours only.
 */
function getIanaTimeZone() {
  return getTimeZone().replace(
    /^GMT([+-])(\d\d):?\d\d$/,
    (_name, sign, hours) => `Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}`,
  );
}

export function buildDeviceBody(state, platform) {
  const {alertThreshold, quietStart, quietEnd, ridingStyle} = selectProfile(state);
  return {
    pushToken: selectPushToken(state),
    platform,
    alertThreshold,
    quietStart,
    quietEnd,
    ridingStyle,
    timeZone: getIanaTimeZone(),
    language: getPreferredLanguage(),
  };
}

export function buildDestinationBody(destination) {
  const {name, lat, lon, catalogId, elevationM, bearingDeg, shaded, alertsOn} = destination;
  return {name, lat, lon, catalogId, elevationM, bearingDeg, shaded, alertsOn};
}
