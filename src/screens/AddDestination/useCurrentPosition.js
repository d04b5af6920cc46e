import {useState} from 'react';
import {useServices} from '../../services/ServicesContext';

const IDLE_STATE = {position: null, isLocating: false, errorCode: null};

/** Holds the phone's position in component state only: it is never stored or sent. */
export function useCurrentPosition() {
  const {location} = useServices();
  const [state, setState] = useState(IDLE_STATE);

  async function requestPosition() {
    setState({...IDLE_STATE, isLocating: true});
    try {
      setState({...IDLE_STATE, position: await location.getCurrentPosition()});
    } catch (error) {
      setState({...IDLE_STATE, errorCode: error.code});
    }
  }

  return {...state, requestPosition, clearPosition: () => setState(IDLE_STATE)};
}
