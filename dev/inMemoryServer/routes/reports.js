import {
    createNameSortKey,
    DASHBOARD_ALERT_COUNT,
    DASHBOARD_SCREEN_COUNT,
    groupOverrideUsages,
    LIMITS,
    listOverrideMediaIds,
    listRangeDates,
    listScreenPlaylistIds,
    playRecordSchema,
    proofQuerySchema,
    reportQuerySchema,
} from '@vitrina/contract';
import {HttpError, parseInput} from '../httpError.js';
import {limitDatabase} from '../userScope.js';
import {listNewestAlerts, selectPage} from './collections.js';

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const sumPlays = (rows) => ({
    plays: sumValues(rows.map((row) => row.plays)),
    secondsPlayed: sumValues(rows.map((row) => row.secondsPlayed)),
});
const isFailing = ({playback}) => playback?.state === 'failing';

function listVersions(rows) {
    const fileRevisions = [...new Set(rows.map(({fileRevision = 0}) => fileRevision))].sort((left, right) => right - left);

    return fileRevisions.map((fileRevision) => {
        const versionRows = rows.filter((row) => (row.fileRevision ?? 0) === fileRevision);
        const dates = versionRows.map(({date}) => date).sort();
        const {replacedAt = null} = versionRows[0];

        return {fileRevision, replacedAt, thumbnailUrl: null, firstDate: dates[0], lastDate: dates.at(-1), ...sumPlays(versionRows)};
    });
}

function addReplacedPlays(mediaRow, rows) {
    const replacedPlays = sumPlays(rows.filter(({mediaId, replacedAt}) => mediaId === mediaRow.mediaId && replacedAt)).plays;

    return replacedPlays > 0 ? {...mediaRow, replacedPlays} : mediaRow;
}

function listRunningOverrides(database) {
    const allUsages = database.listRecords('screens').map(({contentOverride, timeZone}) => ({contentOverride, timeZone, screenCount: 1}));
    const findRecord = (name, id) => database.listRecords(name).find((record) => record.id === id);

    return groupOverrideUsages(allUsages, Date.now()).flatMap((usages) => {
        const [{contentOverride}] = usages;
        const playlist = findRecord('playlists', contentOverride.playlistId);
        const media = findRecord('media', playlist?.items[0]?.mediaId ?? listOverrideMediaIds(contentOverride)[0]);

        return playlist || media ? {name: (playlist ?? media).name, thumbnailUrl: media?.thumbnailUrl ?? null, usages} : [];
    });
}

const getDashboardSortKey = (screen) =>
    `${isFailing(screen) ? 0 : 1}${screen.status === 'online' ? 0 : 1}${createNameSortKey(screen.name)}`;

const isOpenOutage = ({type, screenId, resolvedAt}) =>
    ['screen_offline', 'playback_failed'].includes(type) && screenId !== null && resolvedAt === null;

export function createReportRoutes({database, playsPerHour}) {
    function selectPlays(query) {
        const {from, to, screenId, groupId, mediaId} = parseInput(reportQuerySchema, query);
        const group = groupId && database.getRecord('groups', groupId);
        const isInGroup = (row) =>
            database.listRecords('screens').some(({id, groupIds}) => id === row.screenId && groupIds.includes(group.id));

        return database.plays.filter(
            (row) =>
                row.date >= from &&
                row.date <= to &&
                (!screenId || row.screenId === screenId) &&
                (!mediaId || row.mediaId === mediaId) &&
                (!group || isInGroup(row)),
        );
    }

    function rankPlays(rows, {collection, idField, nameField}) {
        return [...new Map(rows.map((row) => [row[idField], row[nameField]]))]
            .map(([id, name]) => ({
                [idField]: id,
                name,
                deleted: !database.listRecords(collection).some((record) => record.id === id),
                ...sumPlays(rows.filter((row) => row[idField] === id)),
            }))
            .sort((left, right) => right.plays - left.plays);
    }

    return {
        'GET /reports/plays': ({query}) => selectPage(selectPlays(query), query),
        'GET /reports/plays.csv': ({query}) => {
            const columns = Object.keys(playRecordSchema.shape);
            const rows = selectPlays(query);

            if (query.bounded && rows.length > LIMITS.reportExportRows) {
                throw new HttpError('limit_exceeded', {limitName: 'reportExportRows', limit: LIMITS.reportExportRows});
            }

            return [columns, ...rows.map((row) => columns.map((column) => JSON.stringify(row[column])))].join('\r\n');
        },
        'GET /reports/proof.pdf': ({query}) => {
            parseInput(proofQuerySchema, query);

            return btoa('%PDF-1.3');
        },
        'GET /reports/summary': ({query}) => {
            const rows = selectPlays(query);

            return {
                days: listRangeDates(query.from, query.to).map((date) => ({date, ...sumPlays(rows.filter((row) => row.date === date))})),
                topMedia: rankPlays(rows, {collection: 'media', idField: 'mediaId', nameField: 'mediaName'}).map((row) =>
                    addReplacedPlays(row, rows),
                ),
                screens: rankPlays(rows, {collection: 'screens', idField: 'screenId', nameField: 'screenName'}),
                totals: sumPlays(rows),
                ...(query.mediaId && rows.some((row) => row.fileRevision || row.replacedAt) && {versions: listVersions(rows)}),
            };
        },
        'GET /dashboard': ({user}) => {
            const {storageUsedBytes, storageQuotaBytes} = database.serializeUser(user);
            const userDatabase = limitDatabase(database, user);
            const screens = userDatabase
                .listRecords('screens')
                .sort((left, right) => (getDashboardSortKey(left) < getDashboardSortKey(right) ? -1 : 1));
            const alerts = listNewestAlerts(userDatabase);

            return {
                screensTotal: screens.length,
                screensOnline: screens.filter(({status}) => status === 'online').length,
                screensOffline: screens.filter(({status}) => status === 'offline').length,
                screensFailing: screens.filter(isFailing).length,
                screens: screens.slice(0, DASHBOARD_SCREEN_COUNT),
                overrides: listRunningOverrides(userDatabase),
                assignedScreenCount: screens.filter((screen) => screen.contentOverride || listScreenPlaylistIds(screen).length > 0).length,
                mediaCount: database.listRecords('media').length,
                playsLast24h: sumValues(playsPerHour),
                playsPerHour,
                storageUsedBytes,
                storageQuotaBytes,
                unreadAlertCount: alerts.filter(({read}) => !read).length,
                latestAlerts: [...new Set([...alerts.filter(isOpenOutage), ...alerts])].slice(0, DASHBOARD_ALERT_COUNT),
            };
        },
    };
}
