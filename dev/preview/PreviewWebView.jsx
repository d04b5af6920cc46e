import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';

const FRAME_STYLE = {flex: 1, border: 0};

/** An iframe reports a load even for its own error page, so a request checks `url` first. */
export function PreviewWebView({url, onLoad, onError, style}) {
  const [isReachable, setIsReachable] = useState(false);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    fetch(url, {mode: 'no-cors'}).then(
      () => setIsReachable(true),
      () => handleError(),
    );
  }, [url]);

  return (
    <View style={style}>
      {isReachable ? (
        <iframe
          title="Webcam"
          src={url}
          sandbox="allow-scripts"
          style={FRAME_STYLE}
          onLoad={onLoad}
        />
      ) : null}
    </View>
  );
}
