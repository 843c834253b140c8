import {useFormatters, useTranslation} from 'app/i18n';
import {getMediaState} from 'core/media/mediaState';

/** Returns a function that names the state of an item that is not ready, such as "Failed" or "Processing · 42%". */
export function useMediaStateLabel() {
    const {t} = useTranslation();
    const {formatPercent} = useFormatters();

    return (media) => {
        const label = t([`media.states.${getMediaState(media)}`, 'common.unknownValue']);

        return media.conversionProgress === undefined ? label : `${label} · ${formatPercent(media.conversionProgress)}`;
    };
}
