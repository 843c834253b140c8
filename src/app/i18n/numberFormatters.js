const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];
const COMPACT_UNIT_KEYS = [null, 'common.units.thousands', 'common.units.millions'];
const MAX_HOURS_WITH_MINUTES = 99;

/** Divides `value` by 1,000 until it rounds to less than that. Keeps one decimal for a result under `decimalLimit`. */
function scaleToUnit(value, {unitCount, decimalLimit, round = Math.round}, unitIndex = 0) {
    const divisor = 1000 ** unitIndex;
    const scaledValue = value / divisor < decimalLimit ? round((value * 10) / divisor) / 10 : round(value / divisor);

    return scaledValue < 1000 || unitIndex === unitCount - 1
        ? {scaledValue, unitIndex}
        : scaleToUnit(value, {unitCount, decimalLimit, round}, unitIndex + 1);
}

const scaleBytes = (byteCount, round) => scaleToUnit(byteCount, {unitCount: BYTE_UNITS.length, decimalLimit: 100, round});

function splitDuration(durationSec) {
    const totalSeconds = Math.round(durationSec);

    return {hours: Math.floor(totalSeconds / 3600), minutes: Math.floor(totalSeconds / 60) % 60, seconds: totalSeconds % 60};
}

function padTwoDigits(value) {
    return String(value).padStart(2, '0');
}

/** "0:24", "1:02:03" */
function formatClockDuration(durationSec) {
    const {hours, minutes, seconds} = splitDuration(durationSec);

    return `${hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes}:${padTwoDigits(seconds)}`;
}

// Intl's compact notation and units are missing from Hermes on iOS, so those come from the translations.
export function createNumberFormatters(locale, t) {
    const numberFormat = new Intl.NumberFormat(locale, {maximumFractionDigits: 1});

    /** "48,210" */
    function formatNumber(value) {
        return numberFormat.format(value);
    }

    /** "950", "1.2k", "31k", "4.5M" */
    function formatCompactNumber(value) {
        const {scaledValue, unitIndex} = scaleToUnit(value, {unitCount: COMPACT_UNIT_KEYS.length, decimalLimit: 10});

        return unitIndex === 0 ? formatNumber(scaledValue) : t(COMPACT_UNIT_KEYS[unitIndex], {value: formatNumber(scaledValue)});
    }

    /** "68%" for a `ratio` of 0.68 */
    function formatPercent(ratio) {
        return `${formatNumber(Math.round(ratio * 100))}%`;
    }

    /** "4.6 GB" with a no-break space, where 1 kB is 1,000 bytes. `round` is `Math.ceil` for required space and `Math.floor` for free. */
    function formatBytes(byteCount, round) {
        const {scaledValue, unitIndex} = scaleBytes(byteCount, round);

        return `${formatNumber(scaledValue)}\u00a0${BYTE_UNITS[unitIndex]}`;
    }

    /** Like `formatBytes`, except that a `byteCount` below `totalBytes` never reads the same as it. */
    function formatUsedBytes(byteCount, totalBytes) {
        const {scaledValue, unitIndex} = scaleBytes(totalBytes);
        const readsAsTotal = byteCount < totalBytes && formatBytes(byteCount) === formatBytes(totalBytes);

        return readsAsTotal ? formatBytes(scaledValue * 1000 ** unitIndex - 1, Math.floor) : formatBytes(byteCount);
    }

    /** The first figure of "4.6 of 5 GB": it has its unit only when that differs from the unit of `totalBytes`. */
    function formatPartialBytes(byteCount, totalBytes) {
        const text = formatUsedBytes(byteCount, totalBytes);
        const [value, unit] = text.split(/\s/);

        return unit === formatBytes(totalBytes).split(/\s/)[1] ? value : text;
    }

    /** "1 min 4 s", "2 h 5 s": exact to the second */
    function formatDuration(durationSec) {
        const parts = Object.entries(splitDuration(durationSec))
            .filter(([, value]) => value > 0)
            .map(([unit, value]) => t(`common.units.${unit}`, {value: formatNumber(value)}));

        return parts.join(' ') || t('common.units.seconds', {value: 0});
    }

    /** "20 s", "4 min", "2 h 5 min", "1,037 h" */
    function formatRoundedDuration(durationSec) {
        const stepSec = durationSec > MAX_HOURS_WITH_MINUTES * 3600 ? 3600 : 60;

        return formatDuration(durationSec < 60 ? durationSec : Math.round(durationSec / stepSec) * stepSec);
    }

    return {
        formatNumber,
        formatCompactNumber,
        formatPercent,
        formatBytes,
        formatUsedBytes,
        formatPartialBytes,
        formatDuration,
        formatRoundedDuration,
        formatClockDuration,
    };
}
