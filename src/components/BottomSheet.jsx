import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Modal, Pressable, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook, spacing} from '../theme';
import {Confirmation} from './Confirmation';
import {SheetPanel} from './SheetPanel';

/**
 * Modal sheet, open while mounted. The backdrop, the close button, a downward drag and Android's
 * back button all close it; with `hasUnsavedChanges` they ask first.
 */
export function BottomSheet({title, hasUnsavedChanges = false, onClose, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A tapped push can open another screen, which a visible modal would cover.
  const isFocused = useIsFocused();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function handleCloseRequest() {
    if (hasUnsavedChanges) {
      setIsConfirmingDiscard(!isConfirmingDiscard);
    } else {
      onClose();
    }
  }

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={handleCloseRequest}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.backdrop}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={handleCloseRequest}
        />
        {/* Edge-to-edge Android does not resize the window for the keyboard, so both systems pad. */}
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, {paddingTop: insets.top + spacing.lg}]}
        >
          <SheetPanel
            title={isConfirmingDiscard ? t('discard.title') : title}
            onCloseRequest={handleCloseRequest}
          >
            {isConfirmingDiscard ? (
              <Confirmation
                message={t('discard.message')}
                confirmLabel={t('discard.confirm')}
                cancelLabel={t('discard.cancel')}
                onConfirm={onClose}
                onCancel={() => setIsConfirmingDiscard(false)}
              />
            ) : (
              children
            )}
          </SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
}));
