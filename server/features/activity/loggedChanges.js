import {mediaChangesSchema} from '@vitrina/contract';

const pickFields = (values, fields) => values && Object.fromEntries(fields.map((field) => [field, values[field]]));

function selectFields(change, fields) {
    return {...change, before: pickFields(change.before, fields), after: pickFields(change.after, fields)};
}

// The other fields of an item are derived by conversions.
const EDITED_MEDIA_FIELDS = Object.keys(mediaChangesSchema.shape).filter((field) => field !== 'failureCode');
// Never a name, an email or an invitation's label, which could not be erased.
const ACCESS_FIELDS = ['role', 'isOwner', 'groupIds'];

const keepChange = (change) => change;

/** Converts the Change of each logged resource to what its entry stores. */
const CONVERTER_BY_RESOURCE = {
    screens: (change) => (change.before && change.after ? change : selectFields(change, ['playlistId'])),
    players: ({ids}) => ({resource: 'screens', ids, before: {isPlayerReplaced: false}, after: {isPlayerReplaced: true}}),
    playlists: keepChange,
    media: (change) => selectFields(change, change.before && change.after ? EDITED_MEDIA_FIELDS : ['type']),
    mediaFiles: (change) => ({...change, resource: 'media'}),
    folders: keepChange,
    groups: keepChange,
    users: (change) => selectFields(change, ACCESS_FIELDS),
    invitations: (change) => selectFields(change, ACCESS_FIELDS),
};

/** Only owners read these. */
export const isAccessChange = ({resource}) => resource === 'users' || resource === 'invitations';

/** Returns those of a command's Changes that belong in the log, in the form that mergeChanges takes. */
export function selectLoggedChanges(changes) {
    const loggedChanges = changes
        .filter(({resource, ids, before}) => CONVERTER_BY_RESOURCE[resource] && ids && before !== undefined)
        .filter(({resource, before, after}) => resource !== 'players' || (before && after))
        .map((change) => CONVERTER_BY_RESOURCE[change.resource](change));

    // Deleting a group also takes it from its users, in an entry that more users read.
    return loggedChanges.every(isAccessChange) ? loggedChanges : loggedChanges.filter((change) => !isAccessChange(change));
}

/** Resolves to the LoggedChanges of the entry `sequence`. */
export function readLoggedChanges(transaction, sequence) {
    return transaction.queryRows(
        `SELECT resource, to_json(record_ids) AS ids, before, after
         FROM activity_changes JOIN activity_record_sets ON id = set_id WHERE sequence = $1 ORDER BY position`,
        [sequence],
    );
}
