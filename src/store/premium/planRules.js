// Every difference between the free plan and premium.
import {selectDestinationIds, selectDestinations} from '../destinations/destinationsSlice';
import {selectIsPremium} from './entitlementSlice';

export const FREE_LIMITS = {destinationCount: 3, dayCount: 3, alertCount: 1};
export const FORECAST_DAY_COUNT = 10;

const listIdsWithAlerts = destinations =>
  destinations.filter(({alertsOn}) => alertsOn).map(({id}) => id);

export const selectCanAddDestination = state =>
  selectIsPremium(state) || selectDestinations(state).length < FREE_LIMITS.destinationCount;

export function selectCanEnableAlerts(state, id) {
  const idsWithAlerts = new Set([...listIdsWithAlerts(selectDestinations(state)), id]);
  return selectIsPremium(state) || idsWithAlerts.size <= FREE_LIMITS.alertCount;
}

/** Destinations beyond the free limit, left by a lapse, can only be viewed and deleted. */
export const selectIsReadOnly = (state, id) =>
  !selectIsPremium(state) &&
  selectDestinationIds(state).indexOf(id) >= FREE_LIMITS.destinationCount;

/** Alerts reach one day further than the free forecast, so an alerted day is never locked. */
export const isDayLocked = ({date, dayIndex}, {isPremium, alertedDates}) =>
  !isPremium && dayIndex >= FREE_LIMITS.dayCount && !alertedDates.includes(date);

export const hasExpired = ({premium, expiresAt}, nowMs) =>
  premium && expiresAt !== null && Date.parse(expiresAt) <= nowMs;

/** Whether receiving `entitlement` ends premium. */
export function selectIsLapse(state, entitlement) {
  // Alerts beyond the free limit imply premium also when the stored entitlement was lost.
  const alertCount = listIdsWithAlerts(selectDestinations(state)).length;
  return !entitlement.premium && (selectIsPremium(state) || alertCount > FREE_LIMITS.alertCount);
}

/** A lapse leaves the first destination as it is and switches every other alert off. */
export const selectIdsLosingAlertsOnLapse = state =>
  listIdsWithAlerts(selectDestinations(state).slice(FREE_LIMITS.alertCount));
