import isEqual from 'fast-deep-equal';
import {convertDraftToSign, createSignDraft} from 'core/signs/signDraft';

/**
 * A value that both sides changed, in different ways.
 *
 * @typedef {object} SignConflict
 * @property {string} field A field of the Sign or, with `rowLabel`, of that row.
 * @property {string} [rowLabel]
 * @property {*} local
 * @property {*} remote
 */

const SIDES = ['base', 'local', 'remote'];

const mapSides = (versions, mapValue) => Object.fromEntries(SIDES.map((side) => [side, mapValue(versions[side])]));
const isConflicting = ({base, local, remote}) => !isEqual(local, base) && !isEqual(remote, base) && !isEqual(local, remote);

/** Rows have no ids, so a row is identified by its label and by how many earlier rows have that label. */
function indexRows(rows) {
    return new Map(
        rows.map(({label, price, isSoldOut}, index) => [
            `${rows.slice(0, index).filter((row) => row.label === label).length} ${label}`,
            {label, price, isSoldOut},
        ]),
    );
}

/** Merges row by row, unless both sides added, removed, renamed or moved rows, or one side edited a row that the other no longer has. */
function mergeRows(versions, mergeValue) {
    const rowMaps = mapSides(versions, indexRows);
    const orders = mapSides(rowMaps, (rowMap) => [...rowMap.keys()]);
    const getRowVersions = (id) => mapSides(rowMaps, (rowMap) => rowMap.get(id));
    const losesEdit = orders.base.map(getRowVersions).some((row) => !(row.local && row.remote) && isConflicting(row));

    if (losesEdit || isConflicting(orders)) {
        return mergeValue(
            {field: 'rows'},
            mapSides(rowMaps, (rowMap) => [...rowMap.values()]),
        );
    }

    return mergeValue({field: 'rows'}, orders).map((id) => {
        const row = getRowVersions(id);
        const mergeField = (field) =>
            mergeValue(
                {field, rowLabel: row.local.label},
                mapSides(row, (version) => version?.[field]),
            );

        return row.local && row.remote
            ? {...row.local, price: mergeField('price'), isSoldOut: mergeField('isSoldOut')}
            : (row.local ?? row.remote);
    });
}

/**
 * Applies to `remote` the changes from `base` to `local`.
 *
 * @param {{base: Sign, local: Sign, remote: Sign}} signs
 * @param {'local' | 'remote'} [preferredSide] Whose value `sign` has for each of `conflicts`.
 * @returns {{sign: Sign, conflicts: SignConflict[]}}
 */
export function mergeSigns(signs, preferredSide = 'local') {
    const drafts = mapSides(signs, createSignDraft);
    const conflicts = [];

    function mergeValue(location, versions) {
        const {base, local, remote} = versions;

        if (isConflicting(versions)) {
            conflicts.push({...location, local, remote});

            return versions[preferredSide];
        }

        return isEqual(local, base) ? remote : local;
    }

    const entries = Object.keys(drafts.local).map((field) => {
        const versions = mapSides(drafts, (draft) => draft[field]);

        return [field, field === 'rows' ? mergeRows(versions, mergeValue) : mergeValue({field}, versions)];
    });

    return {sign: convertDraftToSign(Object.fromEntries(entries)), conflicts};
}
