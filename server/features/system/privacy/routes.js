import {ACTIVITY_RETENTION_MS, FILE_RETENTION_DAYS, MS_PER_DAY} from '@vitrina/contract';
import {ALERT_RETENTION_MS} from '../../alerts/alertWrites.js';
import {REFRESH_TOKEN_TTL_MS} from '../../auth/sessions.js';
import {PLAY_RETENTION_MS} from '../../reports/retention.js';
import {enablePages, PAGE_ROUTE_OPTIONS, sendPage} from '../../../platform/pages/pages.js';
import {createMessages} from './messages.js';

const MS_PER_YEAR = 365 * MS_PER_DAY;
const MESSAGES = createMessages({
    sessionDays: REFRESH_TOKEN_TTL_MS / MS_PER_DAY,
    alertDays: ALERT_RETENTION_MS / MS_PER_DAY,
    fileDays: FILE_RETENTION_DAYS,
    activityMonths: Math.round((12 * ACTIVITY_RETENTION_MS) / MS_PER_YEAR),
    playYears: Math.round(PLAY_RETENTION_MS / MS_PER_YEAR),
});

export async function registerPrivacyPage(app, {privacyUrl, supportUrl}) {
    await enablePages(app);

    app.get('/privacy', PAGE_ROUTE_OPTIONS, (_request, reply) =>
        sendPage(reply, 200, (locale) => {
            const {policyLabel, supportLabel, deletionLabel, ...page} = MESSAGES[locale];
            const links = [
                {label: policyLabel, url: privacyUrl},
                {label: supportLabel, url: supportUrl},
                {label: deletionLabel, url: `/delete-user?lang=${locale}`},
            ];

            return {...page, isDocument: true, links: links.filter(({url}) => url)};
        }),
    );
}
