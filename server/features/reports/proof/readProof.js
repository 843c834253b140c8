import {queryInScope} from '../../../platform/database/scopedQuery.js';
import {runImageTask} from '../../media/conversion/images/imageProcessPool.js';
import {readVersionPictures} from '../replacedVersions.js';
import {readVersionedSummary} from '../versionedSummary.js';

/**
 * @typedef {object} Proof
 * @property {string} mediaName
 * @property {?string} filterName The group or screen that the report is limited to.
 * @property {string} from
 * @property {string} to
 * @property {string} locale
 * @property {Date} createdAt
 * @property {{plays: number, secondsPlayed: number}} totals
 * @property {number} dayCount The dates with plays.
 * @property {object[]} screens Of the summary.
 * @property {object[]} shownVersions The newest `versions` of the summary, at least one. Each has a JPEG `picture`, if one exists.
 * @property {object[]} earlierVersions The others.
 */

const MAX_PICTURE_COUNT = 4;
const PICTURE_SIZE = 1_200;

/** Resolves to undefined for a deleted item, and for a file that the store has lost. */
async function readCurrentPicture({mediaStore}, {type, keys_by_kind: keys}) {
    const key = type === 'image' ? keys?.primary : keys?.thumbnail;

    if (!key || !(await mediaStore.readMetadata(key))) {
        return undefined;
    }

    const [picture] = await mediaStore.withLocalFile(key, (filePath) => runImageTask('encodeJpegCopies', [filePath, [PICTURE_SIZE]]));

    return picture;
}

/** @returns {Promise<Proof>} */
export async function readProof(context, filter) {
    const {database, clock} = context;
    const {scope, from, to, mediaId, screenId, groupId} = filter;
    const {days, screens, totals, versions: playedVersions} = await readVersionedSummary(database, filter);
    const [row] = await queryInScope(database, scope, {
        text: (formatScopeSql) =>
            `SELECT report_subjects.name, media.type, media.keys_by_kind, (SELECT locale FROM users WHERE id = $3),
                 coalesce((SELECT name FROM report_subjects WHERE id = $4 LIMIT 1), (SELECT name FROM groups WHERE id = $5)) AS filter_name
             FROM report_subjects LEFT JOIN media USING (id) WHERE ${formatScopeSql('report_subjects')} AND id = $2`,
        values: [mediaId, scope.userId, screenId, groupId],
    });
    const playedDates = days.filter(({plays, secondsPlayed}) => plays + secondsPlayed > 0).map(({date}) => date);
    const versions = playedVersions ?? [{...totals, firstDate: playedDates[0], lastDate: playedDates.at(-1), replacedAt: null}];
    const shownVersions = versions.slice(0, MAX_PICTURE_COUNT);
    const pictures = await readVersionPictures(
        database,
        mediaId,
        shownVersions.filter(({replacedAt}) => replacedAt).map(({fileRevision}) => fileRevision),
    );
    const currentPicture = versions[0].replacedAt ? undefined : await readCurrentPicture(context, row);

    return {
        mediaName: row.name,
        filterName: row.filter_name,
        from,
        to,
        locale: filter.locale ?? row.locale,
        createdAt: clock.now(),
        totals,
        dayCount: playedDates.length,
        screens,
        shownVersions: shownVersions.map((version) => ({
            ...version,
            picture: version.replacedAt ? pictures.get(version.fileRevision)?.picture : currentPicture,
        })),
        earlierVersions: versions.slice(MAX_PICTURE_COUNT),
    };
}
