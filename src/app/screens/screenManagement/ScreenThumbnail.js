import {faMoon} from '@fortawesome/free-solid-svg-icons/faMoon';
import {faTv} from '@fortawesome/free-solid-svg-icons/faTv';
import {Thumbnail} from 'app/components';
import {getLivePlayback} from 'core/screens/playback';

/** The latest screenshot of `screen`, dimmed while it is offline. Also takes Thumbnail's props. `screen` may be undefined. */
export function ScreenThumbnail({screen, ...thumbnailProps}) {
    const isClosed = screen && getLivePlayback(screen)?.state === 'closed';

    return (
        <Thumbnail
            badge={isClosed && {icon: faMoon}}
            uri={screen?.screenshotThumbnailUrl}
            fallbackIcon={faTv}
            dimmed={screen?.status === 'offline'}
            {...thumbnailProps}
        />
    );
}
