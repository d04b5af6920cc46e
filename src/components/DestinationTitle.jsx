import {AppText} from './AppText';

const MAX_LARGE_NAME_LENGTH = 18;

/** A destination's name as a card title, one size smaller when it is long. */
export function DestinationTitle({name}) {
  return (
    <AppText role="heading" variant={name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}>
      {name}
    </AppText>
  );
}
