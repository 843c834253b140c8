const FINE_STEP_MAX_SEC = 10;
const COARSE_STEP_SEC = 5;
const CLOCK_PATTERN = /^(\d+):([0-5]\d)$/;
// "p" and "mp" are the Hungarian abbreviations of minutes and seconds.
const UNIT_PATTERN = /^(?:(\d+(?:\.\d*)?)\s*(?:min|m|p))?\s*(?:(\d+(?:\.\d*)?)\s*(?:sec|s|mp)?)?$/;

/** Converts "20", "20 s", "7,5", "1:30" or "1 min 30 s" to whole seconds. Returns null for other text. */
export function parseDurationText(text) {
    const normalizedText = text.trim().toLowerCase().replace(',', '.');
    const [matchedText, minutes = 0, seconds = 0] = normalizedText.match(CLOCK_PATTERN) ?? normalizedText.match(UNIT_PATTERN) ?? [];

    return matchedText ? Math.round(Number(minutes) * 60 + Number(seconds)) : null;
}

/** Returns the stepper's next value in `direction`, 1 or -1: each second up to 10, and multiples of 5 above. */
export function stepDuration(durationSec, direction) {
    if (durationSec + direction <= FINE_STEP_MAX_SEC) {
        return durationSec + direction;
    }

    const roundToStep = direction > 0 ? Math.ceil : Math.floor;

    return roundToStep((durationSec + direction) / COARSE_STEP_SEC) * COARSE_STEP_SEC;
}
