import {isDeepStrictEqual} from 'node:util';
import {formatMediaItem} from './mediaItems.js';
import {formatMediaSource} from './mediaSource.js';

// Reactions read these fields also when they are unchanged.
const REQUIRED_FIELDS = ['type', 'status', 'durationSec', 'pageCount', 'linkedFile'];

function describeWrite({previousRow, row}, files) {
    const [before, after] = [previousRow, row].map((state) => (state ? formatMediaItem(state, files) : null));

    if (!before || !after) {
        return {before, after};
    }

    const fields = Object.keys({...before, ...after}).filter(
        (field) => REQUIRED_FIELDS.includes(field) || (field !== 'revision' && !isDeepStrictEqual(before[field], after[field])),
    );
    const pickFields = (item) => Object.fromEntries(fields.map((field) => [field, item[field]]));
    const getPlayedSource = (state) => state.status === 'ready' && formatMediaSource(state, files);

    return {
        before: pickFields(before),
        after: pickFields(after),
        affectsPlayers: !isDeepStrictEqual(getPlayedSource(previousRow), getPlayedSource(row)),
    };
}

/** Records `writes`, each a `{previousRow, row}`, in `command`. Writes with equal values become one change. */
export function recordMediaChanges(command, writes) {
    const changesByJson = new Map();

    for (const write of writes) {
        const values = describeWrite(write, command.context.files);
        const json = JSON.stringify(values);

        if (!changesByJson.has(json)) {
            changesByJson.set(json, {resource: 'media', ids: [], ...values});
        }

        changesByJson.get(json).ids.push((write.row ?? write.previousRow).id);
    }

    changesByJson.forEach((change) => command.recordChange(change));
}
