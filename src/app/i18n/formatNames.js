/** "Bar, Lobby and 3 more" */
export function formatNames(t, records, maxCount) {
    const names = records
        .slice(0, maxCount)
        .map(({name}) => name)
        .join(', ');

    return records.length > maxCount ? t('common.moreNames', {names, value: records.length - maxCount}) : names;
}
