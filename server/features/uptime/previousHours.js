import {formatSettingSql} from '../screens/screenConfigs.js';

const SETTING_NAMES = ['operatingHours', 'timeZone'];

/** Stores the opening hours and the time zone that each screen had before `command` changed either. */
export async function storePreviousHours({transaction, now, listChanges}) {
    const changes = listChanges('screens').flatMap(({ids, before, after}) => {
        const entries = Object.entries((after && before) ?? {}).filter(([name]) => SETTING_NAMES.includes(name));

        return entries.length > 0 ? {ids, before: Object.fromEntries(entries)} : [];
    });

    if (changes.length > 0) {
        await transaction.query(
            `INSERT INTO previous_opening_hours
             SELECT id, $2, jsonb_build_object(${SETTING_NAMES.map((name) => `'${name}', ${formatSettingSql(name)}`)}) || before
             FROM jsonb_to_recordset($1) AS changes (ids uuid[], before jsonb), unnest(ids) AS id JOIN screens USING (id)
             ON CONFLICT DO NOTHING`,
            [JSON.stringify(changes), now],
        );
    }
}
