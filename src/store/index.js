// The store's public interface. Screens and components import only from this file.
export {createAppStore} from './createAppStore';
export {addCatalogRoad, addPlace} from './destinations/addThunks';
export {
  selectDestination,
  selectDestinationIds,
  selectDestinations,
  selectSavedCatalogIds,
} from './destinations/destinationsSlice';
export {
  deleteDestination,
  editDestination,
  moveDestination,
  selectCanMoveDestination,
  setAlertsOn,
} from './destinations/editThunks';
export {
  MAX_NAME_LENGTH,
  parseBearing,
  parseName,
  parseWebcamUrl,
} from './destinations/inputParsers';
export {
  selectForecastStatus,
  selectIsStale,
  selectOldestFetchedAtMs,
} from './forecasts/forecastsSlice';
export {refreshForecasts} from './forecasts/refreshForecasts';
export {selectIsOnline, selectNowMs} from './lifecycle/environmentSlice';
export {startAppLifecycle} from './lifecycle/startAppLifecycle';
export {retryHydration, selectHydrationStatus} from './persistence/hydrationSlice';
export {selectIsPremium} from './premium/entitlementSlice';
export {
  FORECAST_DAY_COUNT,
  FREE_LIMITS,
  selectCanAddDestination,
  selectIsReadOnly,
} from './premium/planRules';
export {loadProducts, purchasePremium, restorePremium} from './premium/purchaseThunks';
export {deleteAllData} from './privacy/deleteAllData';
export {
  ALERT_THRESHOLD_RANGE,
  completeOnboarding,
  selectProfile,
  updateProfile,
} from './profile/profileSlice';
export {
  clearPushTarget,
  dismissPushBanner,
  selectPushBanner,
  selectPushTarget,
} from './push/messagesSlice';
export {openPushBanner} from './push/messageThunks';
export {selectPushPermission} from './push/registrationSlice';
export {requestPushPermission} from './push/registrationThunks';
export {selectComparisonDates, selectFirstUncertainDate} from './scores/comparisonSelectors';
export {selectDays} from './scores/daySelectors';
export {
  isWindowRecommended,
  MIN_RECOMMENDED_SCORE,
  selectBestDay,
  selectBestRide,
} from './scores/recommendationSelectors';
export {MAX_QUERY_LENGTH, searchPlaces} from './search/searchPlaces';
export {dismissToast, selectToast, showToast} from './toasts/toastsSlice';
