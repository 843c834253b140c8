import {computeFallbackRendition, computeRequiredRendition, getOrCreate} from '@vitrina/contract';
import {isCropAllowed} from '../media/mediaSource.js';
import {getSourceSize, PLAYABLE_RENDITIONS_COLUMN} from '../media/renditions.js';
import {listScreenUsages} from './screenUsage.js';

/**
 * A file that screens need, other than a primary rendition. It may exist already.
 *
 * @typedef {object} Demand
 * @property {string} id Names the item, its version, the page and the format. Also the id of its row in `rendition_requests`.
 * @property {{id: string, type: string, version: number}} media
 * @property {import('../media/renditions.js').Rendition} primary Of the page.
 * @property {?import('@vitrina/contract').RenditionFormat} format Null for the upgrade of a primary whose width is not recorded.
 * @property {number} priority The lowest is rendered first.
 * @property {import('./screenUsage.js').ScreenUsage[]} usages
 */

/** Returns the formats of one page that `target` needs and `primary` lacks. */
function listMissingFormats(media, primary, target) {
    if (primary.width === null) {
        return [null];
    }

    const source = {...media, ...getSourceSize(media, primary), cropAllowed: isCropAllowed(media)};
    const formats = [computeRequiredRendition(source, target), ...(target.isStorageFull ? [computeFallbackRendition(source, target)] : [])];

    return formats.filter(
        ({width, height, rotation}) => primary.sizeBytes === null || width !== primary.width || height !== primary.height || rotation !== 0,
    );
}

function formatDemandId(media, {page}, format) {
    return [media.id, media.version, page, format ? `${format.width}x${format.height}@${format.rotation}` : 'upgrade'].join(':');
}

async function readMediaById({database, renditionRenderers}, usages) {
    const mediaIds = new Set(usages.flatMap(({entries}) => entries.map(([, mediaId]) => mediaId)));
    const rows = await database.queryRows(
        `SELECT id, coalesce(linked_type, type) AS type, version, width, height, duration_sec, crop_allowed,
                ${PLAYABLE_RENDITIONS_COLUMN},
                keys_by_kind ->> 'primary' ~ '[.](gif|webp)$' AS is_animated
         FROM media WHERE id = ANY($1) AND status = 'ready' AND coalesce(linked_type, type) = ANY($2)`,
        [[...mediaIds], [...renditionRenderers.keys()]],
    );

    return new Map(rows.map(({renditions, ...media}) => [media.id, {media, renditions, demandsByTarget: new Map()}]));
}

/**
 * @param {{database: object, clock: object, renditionRenderers: Map}} context `database` may be any executor.
 * @param {import('./screenUsage.js').UsageFilter} filter
 * @returns {Promise<Map<string, Demand>>} By id.
 */
export async function readDemands(context, filter) {
    const usages = await listScreenUsages(context.database, filter, context.clock.now());
    const mediaById = await readMediaById(context, usages);
    const demands = new Map();

    function addDemand(media, primary, format) {
        const id = formatDemandId(media, primary, format);

        return getOrCreate(demands, id, () => ({id, media, primary, format, priority: Infinity, usages: []}));
    }

    function listTargetDemands({media, renditions, demandsByTarget}, target) {
        if (!demandsByTarget.has(target)) {
            const primaries = renditions.filter(({kind}) => kind === 'primary');
            const addPageDemands = (primary) =>
                listMissingFormats(media, primary, target).map((format) => addDemand(media, primary, format));

            demandsByTarget.set(target, primaries.flatMap(addPageDemands));
        }

        return demandsByTarget.get(target);
    }

    for (const usage of usages) {
        for (const [index, mediaId] of usage.entries.filter(([, id]) => mediaById.has(id))) {
            for (const demand of listTargetDemands(mediaById.get(mediaId), usage.target)) {
                demand.priority = Math.min(demand.priority, usage.priority + index);
                demand.usages.push(usage);
            }
        }
    }

    return demands;
}
