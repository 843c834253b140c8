import {createUptimeCalculator, createUptimeReport, MAX_LISTED_OUTAGES, uptimeQuerySchema} from '@vitrina/contract';
import {parseInput} from '../httpError.js';

const RECORD_START_MS = Date.parse('2026-01-01');

const formatCsv = (rows) => [Object.keys(rows[0] ?? {}), ...rows.map(Object.values)].join('\r\n');

export function createUptimeRoutes({database}) {
    function computeReport(query, maxListedOutages) {
        const {from, to, screenId, groupId} = parseInput(uptimeQuerySchema, query);
        const group = groupId && database.getRecord('groups', groupId);
        const screens = database
            .listRecords('screens')
            .filter(({id, groupIds}) => (!screenId || id === screenId) && (!group || groupIds.includes(group.id)))
            .map((screen) => ({
                ...screen,
                recordStartMs: RECORD_START_MS,
                outages: database.outages.filter((outage) => outage.screenId === screen.id),
            }));

        return createUptimeReport(screens.map(createUptimeCalculator({downtimes: [], from, to, nowMs: Date.now(), maxListedOutages})));
    }

    return {
        'GET /reports/uptime': ({query}) => computeReport(query, query.screenId ? MAX_LISTED_OUTAGES : 0),
        'GET /reports/uptime.csv': ({query}) =>
            formatCsv(computeReport(query).items.map(({name, openSec, offlineSec}) => ({screenName: name, openSec, offlineSec}))),
        'GET /reports/outages.csv': ({query}) =>
            formatCsv(
                computeReport(query, Infinity).items.flatMap(({name, outages}) => outages.map((outage) => ({screenName: name, ...outage}))),
            ),
    };
}
