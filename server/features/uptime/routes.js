import {LIMITS, MAX_LISTED_OUTAGES, uptimeExportQuerySchema, uptimeQuerySchema, uptimeReportSchema} from '@vitrina/contract';
import {createLimitError} from '../../platform/http/apiError.js';
import {sendReportFile} from '../reports/reportFiles.js';
import {resolveReportFilter} from '../reports/reportQueries.js';
import {createOutageCsvStream, createUptimeCsvStream} from './csvExport.js';
import {readUptimeReport} from './uptimeQueries.js';

export async function registerUptimeRoutes(app, {database, clock}) {
    async function readReport(request, maxListedOutages) {
        return readUptimeReport(database, await resolveReportFilter(database, request), {now: clock.now(), maxListedOutages});
    }

    app.get(
        '/reports/uptime',
        {
            schema: {
                summary: "Each screen's outages within its opening hours, worst screen first",
                querystring: uptimeQuerySchema,
                response: {200: uptimeReportSchema},
            },
        },
        (request) => readReport(request, request.query.screenId ? MAX_LISTED_OUTAGES : 0),
    );

    app.get(
        '/reports/uptime.csv',
        {schema: {summary: 'The items of /reports/uptime as a CSV file', querystring: uptimeExportQuerySchema}},
        async (request, reply) => {
            const {items} = await readReport(request);

            return sendReportFile(reply, {name: 'uptime', extension: 'csv', body: createUptimeCsvStream(items, request.query.locale)});
        },
    );

    app.get(
        '/reports/outages.csv',
        {schema: {summary: 'Every outage of /reports/uptime as a CSV file', querystring: uptimeExportQuerySchema}},
        async (request, reply) => {
            const {items} = await readReport(request, LIMITS.reportExportRows);
            const rowCount = items.reduce((sum, {outageCount, failureCount}) => sum + outageCount + failureCount, 0);

            if (rowCount > LIMITS.reportExportRows) {
                throw createLimitError('reportExportRows');
            }

            return sendReportFile(reply, {name: 'outages', extension: 'csv', body: createOutageCsvStream(items, request.query.locale)});
        },
    );
}
