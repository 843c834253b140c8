import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {faFilm} from '@fortawesome/free-solid-svg-icons/faFilm';
import {faGlobe} from '@fortawesome/free-solid-svg-icons/faGlobe';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {Thumbnail} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {getMediaState} from 'core/media/mediaState';

const TYPE_ICONS = {image: faImage, video: faFilm, webpage: faGlobe};

/** The thumbnail of `media`, which may be undefined, with a badge for its state or else for its type. Also takes Thumbnail's props. */
export function MediaThumbnail({media, size = 'medium', ...thumbnailProps}) {
    const {t} = useTranslation();
    const {formatClockDuration} = useFormatters();

    function getBadge() {
        const state = getMediaState(media);

        if (state !== 'ready') {
            return {
                icon: state === 'failed' ? faTriangleExclamation : faArrowsRotate,
                label: size === 'fill' && t([`media.states.${state}`, 'common.unknownValue']),
            };
        }

        if (media.type === 'video') {
            return {icon: faPlay, label: size !== 'small' && formatClockDuration(Math.ceil(media.durationSec))};
        }

        return media.type === 'webpage' && {icon: faGlobe};
    }

    return (
        <Thumbnail
            uri={media?.thumbnailUrl}
            size={size}
            fallbackIcon={TYPE_ICONS[media?.type]}
            badge={media && getBadge()}
            {...thumbnailProps}
        />
    );
}
