import {faTv} from '@fortawesome/free-solid-svg-icons/faTv';
import {Thumbnail} from 'app/components';

/** The latest screenshot of `screen`, dimmed while it is offline. Also takes Thumbnail's props. `screen` may be undefined. */
export function ScreenThumbnail({screen, ...thumbnailProps}) {
    return <Thumbnail uri={screen?.screenshotThumbnailUrl} fallbackIcon={faTv} dimmed={screen?.status === 'offline'} {...thumbnailProps} />;
}
