import {listOverrideMediaIds} from '@vitrina/contract';
import {formatNames} from 'app/i18n';
import {formatRotation, getFieldLabelKey} from 'app/screens/screenManagement/screenText';

const MAX_NAME_COUNT = 2;

/** @typedef {{t: Function, getName: (id: string) => (string | undefined)}} TextContext */

/** @param {TextContext} context */
function formatIds({t, getName}, ids) {
    const records = [ids ?? []].flat().map((id) => ({name: getName(id) ?? t('common.unknownValue')}));

    return formatNames(t, records, MAX_NAME_COUNT) || t('activity.values.none');
}

const formatFolder = (context, id) => (id ? formatIds(context, id) : context.t('media.rootFolder'));
const formatSwitch = ({t}, isOn) => (isOn ? t('screens.bulk.soundOn') : t('screens.bulk.soundOff'));
const formatText = ({t}, text) => text || t('activity.values.none');

// An entry names these fields as their controls do.
const LABEL_KEY_BY_MEDIA_FIELD = {
    hideOverlays: 'webPages.hideOverlays.label',
    cropAllowed: 'screenSettings.crop.never',
    focalPoint: 'screenSettings.crop.focalPoint',
};

const FORMATTER_BY_FIELD = {
    name: formatText,
    url: formatText,
    price: formatText,
    headline: formatText,
    timeZone: formatText,
    rotation: (_context, rotation) => formatRotation(rotation),
    resizeMode: ({t}, resizeMode) => t([`screenSettings.resizeModes.${resizeMode}`, 'common.unknownValue']),
    closedBehavior: (context, behavior) => formatSwitch(context, behavior === 'black'),
    background: (context, background) => formatSwitch(context, background === 'auto'),
    transition: (context, transition) => formatSwitch(context, transition === 'fade'),
    cropAllowed: (context, cropAllowed) => formatSwitch(context, !cropAllowed),
    playlistId: formatIds,
    additionalPlaylistIds: formatIds,
    groupIds: formatIds,
    groupPlaylistIds: formatIds,
    folderId: formatFolder,
    parentId: formatFolder,
    contentOverride: (context, override) => formatIds(context, override?.playlistId ?? listOverrideMediaIds(override)),
};

export function getFieldLabel(t, field) {
    return t([LABEL_KEY_BY_MEDIA_FIELD[field] ?? `activity.fields.${field}`, getFieldLabelKey(field), 'activity.fields.other']);
}

/** Returns undefined for a value that has no short form, such as a schedule. */
export function formatValue(context, field, value) {
    return (FORMATTER_BY_FIELD[field] ?? (typeof value === 'boolean' ? formatSwitch : undefined))?.(context, value);
}

/** "0° → 90°". A side on which `changes` differ reads "Various". Returns undefined for a field without a short form. */
export function formatTransition(context, field, changes) {
    const [before, after] = ['before', 'after'].map((side) => {
        const texts = new Set(changes.map((change) => formatValue(context, field, change[side][field])));

        return texts.size > 1 ? context.t('activity.values.various') : [...texts][0];
    });

    return after && `${before} → ${after}`;
}
