import {getOverrideContentKey, REVERT_ACTION} from '@vitrina/contract';
import isEqual from 'fast-deep-equal';
import {formatTransition, formatValue, getFieldLabel} from './valueTexts';

// A change of a record also changes those that use it, which come later here.
const SUBJECT_RESOURCES = ['users', 'invitations', 'groups', 'media', 'folders', 'playlists', 'screens'];

/** The first of these that a write changed gives its sentence. The later ones can be its side effects. */
const SCREEN_CONTENT_FIELDS = ['playlistId', 'contentOverride', 'additionalPlaylistIds'];
const SCREEN_FIELDS_WITH_TITLE = ['rotation', 'name', 'groupIds', 'isPlayerReplaced'];

/**
 * The records that an entry is about.
 *
 * @typedef {object} Subject
 * @property {string} resource
 * @property {object[]} edits Their changes, without creations and deletions.
 * @property {string[]} fields The fields of `edits`.
 * @property {string} target The record's name, or their number.
 */

function findSubject({t}, {changes, targetCounts, names, action}) {
    const actionResource = action === 'invitations.accept' ? 'users' : action.split('.')[0];
    const resource = [actionResource, ...SUBJECT_RESOURCES].find((name) => targetCounts[name]) ?? changes[0]?.resource;
    const ownChanges = changes.filter((change) => change.resource === resource);
    const edits = ownChanges.filter(({before, after}) => before && after);
    const count = targetCounts[resource] ?? 0;
    const name = count === 1 && (names[ownChanges[0].targetIds[0]] ?? (resource === 'users' && t('activity.authors.deleted')));
    const nameText = name && ['media', 'playlists'].includes(resource) ? t('activity.quotedName', {name}) : name;

    return {
        resource,
        edits,
        fields: [...new Set(edits.flatMap(({after}) => Object.keys(after)))],
        target: nameText || t(resource === 'screens' ? 'common.screenCount' : 'common.itemCount', {count}),
    };
}

function describeField(context, field, edits) {
    const fieldEdits = edits.filter(({after}) => field in after);

    return formatTransition(context, field, fieldEdits);
}

/** "Sound: Off → On" for one field, and the labels of several. */
function describeFields(context, {fields, edits}) {
    const labels = [...new Set(fields.map((field) => getFieldLabel(context.t, field)))].join(', ');

    return [labels, fields.length === 1 && describeField(context, fields[0], edits)].filter(Boolean).join(': ');
}

function hasSameOverrideContent({before: {contentOverride: before}, after: {contentOverride: after}}) {
    return Boolean(before && after) && getOverrideContentKey(before) === getOverrideContentKey(after);
}

function describeScreens(context, subject) {
    const {t} = context;
    const {fields, edits, target} = subject;
    const isContentOnly = fields.every((name) => SCREEN_CONTENT_FIELDS.includes(name));
    const field = isContentOnly
        ? SCREEN_CONTENT_FIELDS.find((name) => fields.includes(name))
        : fields.length === 1 && SCREEN_FIELDS_WITH_TITLE.find((name) => fields.includes(name));

    if (field === 'contentOverride') {
        const started = edits.find(({after}) => after.contentOverride)?.after.contentOverride;
        const startTitleName = edits.every(hasSameOverrideContent) ? 'overrideChanged' : 'overrideStarted';

        return {
            title: t(`activity.screens.${started ? startTitleName : 'overrideStopped'}`, {target}),
            detail: formatValue(context, field, started ?? edits[0].before.contentOverride),
        };
    }

    if (field === 'isPlayerReplaced') {
        return {title: t('activity.screens.isPlayerReplaced', {target})};
    }

    return field
        ? {title: t(`activity.screens.${field}`, {target}), detail: describeField(context, field, edits)}
        : {title: t('activity.actions.screens.update', {target}), detail: describeFields(context, subject)};
}

function describePlaylist({t}, {fields, edits: [{before, after}], target}) {
    const [addedCount, removedCount] = [after.exclusiveItemCount, before.exclusiveItemCount];
    const hasOnlyItems = fields.every((field) => field === 'itemCount' || field === 'exclusiveItemCount');

    if (hasOnlyItems && Boolean(addedCount) !== Boolean(removedCount)) {
        return {
            title: t(addedCount ? 'activity.playlists.itemsAdded' : 'activity.playlists.itemsRemoved', {
                count: addedCount || removedCount,
                target,
            }),
        };
    }

    return undefined;
}

/** Returns the edit of the sign's own price, or of its rows' prices, with the row's label as the target. */
function listPriceEdits({before: {sign: before}, after: {sign: after}}) {
    const rowEdits = (after.rows ?? []).map((row, index) => ({before: before.rows?.[index] ?? {}, after: row}));

    return [{before, after}, ...rowEdits].filter((edit) => edit.before.price !== edit.after.price);
}

/** Returns "Baguette: Sold out" for each row whose `isSoldOut` changed. */
function describeSoldOutRows(t, {before, after}) {
    const wasSoldOut = ({label}, index) => (before.rows?.[index]?.label === label ? Boolean(before.rows[index].isSoldOut) : undefined);

    return (after.rows ?? [])
        .filter((row, index) => wasSoldOut(row, index) === !row.isSoldOut)
        .map(({label, isSoldOut}) => `${label}: ${t(isSoldOut ? 'signs.rows.soldOut' : 'signs.rows.markAvailable')}`);
}

function describeSign(context, {edits: [edit], target}) {
    const {t} = context;
    const omitPrices = (sign) => ({...sign, price: null, rows: sign.rows?.map((row) => ({...row, price: null}))});
    const signEdit = {before: edit.before.sign, after: edit.after.sign};

    if (isEqual(omitPrices(signEdit.before), omitPrices(signEdit.after))) {
        const formatPrice = (priceEdit) =>
            [priceEdit.after.label, formatTransition(context, 'price', [priceEdit])].filter(Boolean).join(': ');

        return {title: t('activity.signs.price', {target}), detail: listPriceEdits(edit).map(formatPrice).join(', ')};
    }

    const isHeadlineChanged = signEdit.before.headline !== signEdit.after.headline;
    const details = [isHeadlineChanged && formatTransition(context, 'headline', [signEdit]), ...describeSoldOutRows(t, signEdit)];

    return {title: t('activity.signs.edited', {target}), detail: details.filter(Boolean).join(', ')};
}

function describeEdit(context, subject) {
    if (subject.edits.length === 0) {
        return undefined;
    }

    if (subject.fields.includes('sign')) {
        return describeSign(context, subject);
    }

    return {screens: describeScreens, playlists: describePlaylist}[subject.resource]?.(context, subject);
}

/**
 * Returns the sentence of an activity entry as its `title`, and what changed as its `detail`, which may be falsy. An action of a newer
 * server gets a neutral sentence.
 */
export function describeEntry(t, entry) {
    const context = {t, getName: (id) => entry.names[id]};
    const subject = findSubject(context, entry);
    const {target, resource} = subject;
    const [actionResource, verb] = entry.action.split('.');
    // `targetCounts.screens` omits the screens that get a playlist through a group.
    const screenCount = resource === 'screens' || subject.fields.includes('groupIds') ? 0 : entry.targetCounts.screens;
    const {title, detail} = describeEdit(context, subject) ?? {
        title: t([`activity.actions.${actionResource}.${verb}`, 'activity.unknownAction'], {target}),
        detail: !subject.fields.includes('hasFile') && describeFields(context, subject),
    };

    return {
        title: entry.action === REVERT_ACTION ? t('activity.actions.activity.revert', {target}) : title,
        detail: [detail, screenCount && t('activity.affectedScreens', {count: screenCount})].filter(Boolean).join(' · '),
    };
}

export function formatAuthor(t, {userId, userName}) {
    return userName ?? (userId ? t('activity.authors.deleted') : t('activity.authors.admin'));
}
