import {countBlockedScreens} from 'core/screens/applyState';
import {getLivePlayback} from 'core/screens/playback';

const STATUS_TONES = {online: 'success', offline: 'error', pending: 'warning', failing: 'warning'};
const LABEL_KEY_BY_FIELD = {
    name: 'common.name',
    playlistId: 'screenSettings.fields.playlist',
    soundEnabled: 'screenSettings.fields.sound',
    closedBehavior: 'schedule.closed.dark',
};

/** Returns the translation key of the label of a Screen's `field`. */
export function getFieldLabelKey(field) {
    return LABEL_KEY_BY_FIELD[field] ?? `screenSettings.fields.${field}`;
}

/** Returns the `label` and `tone` of a screen's Status. `detail` follows "Online", "Offline" or "Not playing". */
export function describeStatus(t, screen, applyState, detail) {
    const status = getLivePlayback(screen)?.state === 'failing' ? 'failing' : screen.status;
    const label = t([`screens.status.${status}`, 'common.unknownValue']);
    const tone = STATUS_TONES[status] ?? 'neutral';

    if (status === 'pending') {
        return {label: applyState === 'unconfirmed' ? t('screens.status.notConnected') : label, tone};
    }

    if (status === 'online' && !screen.isConnected) {
        return {label: `${label} · ${t('screens.status.disconnected')}`, tone: 'warning'};
    }

    return {label: detail ? `${label} · ${detail}` : label, tone};
}

/** "1920 × 1080" */
export function formatSize({width, height}) {
    return `${Math.round(width)} × ${Math.round(height)}`;
}

/** "90°" */
export function formatRotation(rotation) {
    return `${rotation}°`;
}

/** Names the result of `getActiveContent`: "Lunch", or "Menu and 2 more" for several files. Undefined while it is idle or loading. */
export function formatContentName(t, {name, media, mediaIds}) {
    return media && mediaIds.length > 1 ? t('common.moreNames', {names: name, value: mediaIds.length - 1}) : name;
}

/** Like `formatContentName`, with the playlist to which an override is appended: "Menu + Lunch". */
export function formatLoopName(t, content) {
    const name = formatContentName(t, content);

    return name && content.basePlaylist ? `${name} + ${content.basePlaylist.name}` : name;
}

/** Returns a sentence for each reason why some of `screens` do not apply a change now. `offlineKey` is the text for some offline ones. */
export function describeBlockedScreens(t, screens, offlineKey = 'screens.bulk.queued') {
    const {offlineCount, disconnectedCount, restartCount} = countBlockedScreens(screens);
    const isSingle = screens.length === 1;

    return [
        offlineCount > 0 && t(offlineCount === screens.length ? 'screenSettings.apply.queuedNote' : offlineKey, {count: offlineCount}),
        disconnectedCount > 0 &&
            t(isSingle ? 'screenSettings.apply.disconnectedNote' : 'screens.bulk.disconnected', {count: disconnectedCount}),
        restartCount > 0 &&
            (isSingle ? `${t('screenSettings.apply.restartRequired')}.` : t('screens.bulk.restartRequired', {count: restartCount})),
    ].filter(Boolean);
}
