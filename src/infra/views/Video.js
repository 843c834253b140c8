import {useMemo} from 'react';
import NativeVideo from 'react-native-video';

/** @param {VideoProps} props */
export function Video({uri, resizeMode = 'contain', muted = false, ...playbackProps}) {
    const source = useMemo(() => ({uri}), [uri]);

    // A muted preview must not interrupt music that the phone is playing.
    return (
        <NativeVideo
            {...playbackProps}
            source={source}
            resizeMode={resizeMode}
            muted={muted}
            disableFocus={muted}
            mixWithOthers={muted ? 'mix' : 'inherit'}
        />
    );
}
