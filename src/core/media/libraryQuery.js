import {mediaTypeSchema} from '@vitrina/contract';
import {z} from 'zod';
import {getFolderTree} from 'core/media/folderTree';
import {sortByKeys} from 'core/primitives/sortByKeys';
import {createNameMatcher, getNameSortKey} from 'core/sync/recordKeys';

/**
 * @typedef {object} LibraryQuery
 * @property {?string} folderId
 * @property {string} searchText
 * @property {string} type One of TYPE_FILTERS.
 * @property {'newest' | 'oldest' | 'name' | 'size'} sort
 * @property {boolean} [isReadyOnly]
 * @property {boolean} [isTypeFixed] The operator cannot change `type`.
 */

// The store's list is already newest first.
const SORT_ORDERS = {
    newest: null,
    oldest: {getKey: ({uploadedAt}) => uploadedAt, direction: 1},
    name: {getKey: getNameSortKey, direction: 1},
    size: {getKey: ({sizeBytes}) => sizeBytes, direction: -1},
};

export const SORT_NAMES = Object.keys(SORT_ORDERS);
export const TYPE_FILTERS = ['all', ...mediaTypeSchema.options, 'unused'];

/** The part of a LibraryQuery that a route holds. A missing or invalid value takes its default. */
export const queryParamsSchema = z.object({
    folderId: z.string().min(1).nullable().catch(null),
    type: z.enum(TYPE_FILTERS).catch('all'),
    sort: z.enum(SORT_NAMES).catch('newest'),
});

export const DEFAULT_QUERY = {...queryParamsSchema.parse({}), searchText: ''};

/** A search covers every folder. A type filter or the order by size covers the open folder with its descendants. */
export function getQueryScope({searchText, type, sort}) {
    if (searchText.trim() !== '') {
        return 'library';
    }

    return type !== 'all' || sort === 'size' ? 'subtree' : 'folder';
}

function selectScope(folders, query) {
    const tree = getFolderTree(folders);

    switch (getQueryScope(query)) {
        case 'library': {
            const isInScope = createNameMatcher(query.searchText);

            return {scopeFolders: query.type === 'all' ? folders.filter(isInScope) : [], isInScope};
        }
        case 'subtree': {
            const folderIds = new Set(tree.listSubtreeLevels(query.folderId).flat());

            return {scopeFolders: [], isInScope: ({folderId}) => folderIds.has(folderId)};
        }
        default:
            return {scopeFolders: tree.listChildren(query.folderId), isInScope: ({folderId}) => folderId === query.folderId};
    }
}

/**
 * Returns the matches of `query` in linear time. The result stays equal while no change affects membership or order, so a caller can skip
 * `sortMatches` for such changes. `usedIds` is needed only for the type `unused`.
 */
export function findMatches(folders, mediaItems, query, usedIds) {
    const {scopeFolders, isInScope} = selectScope(folders, query);
    const matchesType = ({id, type}) => (query.type === 'unused' ? !usedIds.has(id) : query.type === 'all' || type === query.type);
    const matches = mediaItems.filter(
        (media) => matchesType(media) && (!query.isReadyOnly || media.status === 'ready') && isInScope(media),
    );
    const order = SORT_ORDERS[query.sort];

    return {
        folderIds: scopeFolders.map(({id}) => id),
        mediaIds: matches.map(({id}) => id),
        order: order && {keys: matches.map(order.getKey), direction: order.direction},
    };
}

/** Returns the media ids of a result of `findMatches` in the query's order. Equal keys stay newest first. */
export function sortMatches({mediaIds, order}) {
    return order ? sortByKeys(mediaIds, order.keys, order.direction) : mediaIds;
}
