import {useEffect, useRef} from 'react';
import {View} from 'react-native';

const STYLES_BY_RESIZE_MODE = {contain: {objectFit: 'contain'}, cover: {objectFit: 'cover'}, stretch: {objectFit: 'fill'}};

export function Video({
    uri,
    resizeMode = 'contain',
    paused,
    muted,
    repeat,
    controls,
    seekTarget,
    onLoad,
    onProgress,
    onEnd,
    onError,
    style,
    testID,
}) {
    const videoRef = useRef(null);

    useEffect(() => {
        if (seekTarget) {
            videoRef.current.currentTime = seekTarget.positionSec;
        }
    }, [seekTarget]);

    useEffect(() => {
        if (paused) {
            videoRef.current.pause();
        } else {
            // Rejects when a pause or a new source interrupts it. A source that cannot play raises the error event.
            videoRef.current.play().catch(() => {});
        }
    }, [paused, uri]);

    return (
        <View style={style}>
            <video
                ref={videoRef}
                className="native-view"
                style={STYLES_BY_RESIZE_MODE[resizeMode]}
                src={uri}
                muted={muted}
                loop={repeat}
                controls={controls}
                playsInline
                data-testid={testID}
                onLoadedData={() => onLoad?.()}
                onTimeUpdate={({target}) => onProgress?.({currentTime: target.currentTime})}
                onEnded={() => onEnd?.()}
                onError={() => onError?.()}
            />
        </View>
    );
}
