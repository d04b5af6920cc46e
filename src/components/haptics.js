import {trigger} from 'react-native-haptic-feedback';

export function playSelectionHaptic() {
  trigger('selection');
}

export function playSuccessHaptic() {
  trigger('notificationSuccess');
}
