import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {playSuccessHaptic} from '../../components/haptics';
import {usePaywall} from '../../components/usePaywall';
import {addCatalogRoad, addPlace, showToast} from '../../store';

/** Returns functions that save a list entry and close the screen, or show why they cannot. */
export function useSaveDestination() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openPaywall = usePaywall();

  return useMemo(() => {
    function saveDestination(addThunk) {
      // The second tap of a double tap arrives while the screen is closing.
      if (!navigation.isFocused()) {
        return;
      }
      Keyboard.dismiss();
      const outcome = dispatch(addThunk);
      if (outcome === 'added') {
        playSuccessHaptic();
        navigation.goBack();
      } else if (outcome === 'limitReached') {
        openPaywall(() => saveDestination(addThunk));
      } else {
        dispatch(showToast({code: 'alreadySaved'}));
      }
    }

    return {
      saveCatalogRoad: catalogId => saveDestination(addCatalogRoad(catalogId)),
      savePlace: place => saveDestination(addPlace(place)),
    };
  }, [dispatch, navigation, openPaywall]);
}
