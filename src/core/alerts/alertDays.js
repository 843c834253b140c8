import {startOfDay} from 'date-fns/startOfDay';

/**
 * Returns the rows of the Alerts list: a `day` row before the `alert` rows of each date in the device's time zone.
 *
 * @param {Alert[]} alerts Newest first.
 * @returns {Array<{type: 'day', id: string, dayMs: number} | {type: 'alert', id: string, isFirst: boolean, isLast: boolean}>}
 */
export function groupAlertsByDay(alerts) {
    const dayStarts = alerts.map(({createdAt}) => startOfDay(createdAt).getTime());

    return alerts.flatMap(({id}, index) => {
        const dayMs = dayStarts[index];
        const row = {type: 'alert', id, isFirst: dayMs !== dayStarts[index - 1], isLast: dayMs !== dayStarts[index + 1]};

        return row.isFirst ? [{type: 'day', id: String(dayMs), dayMs}, row] : row;
    });
}
