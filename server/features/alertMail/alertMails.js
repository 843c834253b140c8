import {formatNotificationText} from '../alerts/messages.js';
import {UNSUBSCRIBE_LINK} from '../auth/linkTypes.js';
import {createUserLink} from '../auth/userLinks.js';
import {formatOpenAlertsJoinSql, formatRecipientSql} from '../push/recipients.js';
import {MESSAGES} from './messages.js';

const MAX_LISTED_SCREEN_COUNT = 20;
const RECIPIENT_SQL = `${formatRecipientSql('$1', '$2')} AND is_alert_mail_enabled AND is_email_confirmed`;

/** Queues one mail for each recipient of a group of alerts that push has just announced. */
export async function enqueueAlertMails({context, transaction, accountId, listChanges}) {
    for (const {ids: alertIds, after} of listChanges('notifiedAlerts')) {
        for (const {id: userId} of await transaction.queryRows(`SELECT id FROM users WHERE ${RECIPIENT_SQL}`, [accountId, after.type])) {
            await context.mailer.enqueueMail(transaction, 'alerts', {accountId, type: after.type, userId, alertIds}, {accountId});
        }
    }
}

export async function composeAlertMail(context, {accountId, type, userId, alertIds}) {
    const {database} = context;
    const row = await database.queryRow(
        `SELECT email, locale, open_alerts.alerts FROM users ${formatOpenAlertsJoinSql('$4::uuid[]')} WHERE ${RECIPIENT_SQL} AND users.id = $3`,
        [accountId, type, userId, alertIds],
    );

    if (!row) {
        return null;
    }

    const {email, locale, alerts} = row;
    const {formatRemainder, adviceByType, footnote, form} = MESSAGES[locale];
    const names = alerts.length > 1 ? alerts.slice(0, MAX_LISTED_SCREEN_COUNT).map(({screenName}) => screenName) : [];
    const {url} = await createUserLink(context, database, UNSUBSCRIBE_LINK, {userId, email, locale});

    return {
        to: email,
        locale,
        subject: formatNotificationText(alerts, locale).title,
        items: alerts.length > MAX_LISTED_SCREEN_COUNT ? [...names, formatRemainder(alerts.length - names.length)] : names,
        paragraphs: [adviceByType[type]],
        footnote,
        unsubscribe: {label: form.submit, url},
    };
}
