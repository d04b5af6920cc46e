import {useTranslation} from 'react-i18next';

/** Returns the props of a View that a screen reader adjusts, calling `onStep` with 1 or -1. */
export function useAdjustableProps({label, valueText, onStep}) {
  const {t} = useTranslation();
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [
      {name: 'increment', label: t('common.increment')},
      {name: 'decrement', label: t('common.decrement')},
    ],
    onAccessibilityAction: ({nativeEvent}) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
