import {startOfDay} from 'date-fns/startOfDay';

/**
 * Returns the rows of a list: a `day` row before the `record` rows of each date in the device's time zone.
 *
 * @param {Array<{id: string, createdAt: string}>} records Newest first.
 * @returns {Array<{type: 'day', id: string, dayMs: number} | {type: 'record', id: string, isFirst: boolean, isLast: boolean}>}
 */
export function groupRecordsByDay(records) {
    const dayStarts = records.map(({createdAt}) => startOfDay(createdAt).getTime());

    return records.flatMap(({id}, index) => {
        const dayMs = dayStarts[index];
        const row = {type: 'record', id, isFirst: dayMs !== dayStarts[index - 1], isLast: dayMs !== dayStarts[index + 1]};

        return row.isFirst ? [{type: 'day', id: String(dayMs), dayMs}, row] : row;
    });
}
