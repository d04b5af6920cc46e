import {useTheme} from '../theme';

/** Returns the colours of a score `band`: grey when there is none or the forecast `isStale`. */
export function useBandColors(band, isStale) {
  const {bands} = useTheme();
  return band && !isStale ? bands[band] : bands.neutral;
}
