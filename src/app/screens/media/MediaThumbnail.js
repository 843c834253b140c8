import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {getMediaType} from '@vitrina/contract';
import {Thumbnail} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {getMediaState} from 'core/media/mediaState';
import {getTypeView} from './types';

/** The thumbnail of `media`, which may be undefined, with a badge for its state or else for its type. Also takes Thumbnail's props. */
export function MediaThumbnail({media, size = 'medium', ...thumbnailProps}) {
    const {t} = useTranslation();
    const {formatClockDuration, formatPercent} = useFormatters();
    const {icon, badgeIcon} = getTypeView(media);

    function getBadge() {
        const state = getMediaState(media);

        // A tile has no room for both the state's name and the percentage.
        if (media.conversionProgress !== undefined) {
            return {icon: faArrowsRotate, label: size === 'fill' && formatPercent(media.conversionProgress)};
        }

        if (state !== 'ready') {
            return {
                icon: state === 'failed' ? faTriangleExclamation : faArrowsRotate,
                label: size === 'fill' && t([`media.states.${state}`, 'common.unknownValue']),
            };
        }

        const showsDuration = getMediaType(media).hasOwnDuration && size !== 'small';

        const pageLabel = media.pageCount > 1 && size !== 'small' && String(media.pageCount);

        return badgeIcon && {icon: badgeIcon, label: showsDuration ? formatClockDuration(Math.ceil(media.durationSec)) : pageLabel};
    }

    return <Thumbnail uri={media?.thumbnailUrl} size={size} fallbackIcon={icon} badge={media && getBadge()} {...thumbnailProps} />;
}
