import {formatNames} from 'app/i18n/formatNames';
import {listAdditionOverlaps} from 'core/screens/playlistChoice';

const MAX_NAME_COUNT = 3;

/** Says with which playlists `playlist` competes once it is added to the screens. Returns an empty string when there are none. */
export function describeOverlaps(t, {playlist, screenIds, getRecord, nowMs}) {
    if (!playlist.schedule) {
        return t('screenContent.additional.unscheduled');
    }

    const screens = screenIds.map((id) => getRecord('screens', id)).filter(Boolean);

    return Object.entries(listAdditionOverlaps(screens, playlist, getRecord, nowMs))
        .filter(([, others]) => others.length > 0)
        .map(([priority, others]) => t(`screenContent.additional.overlaps.${priority}`, {names: formatNames(t, others, MAX_NAME_COUNT)}))
        .join('\n');
}
