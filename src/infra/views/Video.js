import {useEffect, useMemo, useRef} from 'react';
import NativeVideo from 'react-native-video';

/** @param {VideoProps} props */
export function Video({uri, resizeMode = 'contain', muted = false, seekTarget, ...playbackProps}) {
    const source = useMemo(() => ({uri}), [uri]);
    const videoRef = useRef(null);

    useEffect(() => {
        if (seekTarget) {
            videoRef.current.seek(seekTarget.positionSec);
        }
    }, [seekTarget]);

    // A muted preview must not interrupt music that the phone is playing.
    return (
        <NativeVideo
            {...playbackProps}
            ref={videoRef}
            source={source}
            resizeMode={resizeMode}
            muted={muted}
            disableFocus={muted}
            mixWithOthers={muted ? 'mix' : 'inherit'}
        />
    );
}
