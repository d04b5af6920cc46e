import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {createFormatter} from '../i18n/formatter';
import {selectProfile} from '../store';

/** Returns `t` and a `formatter` for the current language and the profile's units. */
export function useLocalization() {
  const {t, i18n} = useTranslation();
  const tempUnit = useSelector(state => selectProfile(state).tempUnit);
  const distanceUnit = useSelector(state => selectProfile(state).distanceUnit);

  return useMemo(
    () => ({t, formatter: createFormatter({t, language: i18n.language, tempUnit, distanceUnit})}),
    [t, i18n.language, tempUnit, distanceUnit],
  );
}
