import isEqual from 'fast-deep-equal/es6';
import {useState} from 'react';
import {useReportSummary} from 'app/store';
import {getSummaryRange} from 'core/reports/reportRange';

/**
 * @typedef {object} DisplayedReport
 * @property {?object} summary Null until the first one has loaded, and after a failure with no cached copy.
 * @property {boolean} isPending True while `summary` is that of an earlier query.
 * @property {?{from: string, to: string}} cachedRange The range of a default report that was cached on an earlier date and cannot be updated.
 * @property {LoadState & Refresh} loadState
 * @property {() => void} invalidateData Fetches the summary again in the background.
 */

/** @returns {DisplayedReport} */
export function useDisplayedReport(query) {
    const {data, invalidateData, ...loadState} = useReportSummary(query);
    const [previousSummary, setPreviousSummary] = useState(data);
    const summary = data ?? (loadState.error ? null : previousSummary);
    const dataRange = data && getSummaryRange(data);
    const isCurrent = isEqual(dataRange, {from: query.from, to: query.to});

    if (summary !== previousSummary) {
        setPreviousSummary(summary);
    }

    return {
        summary,
        isPending: !isCurrent && !loadState.error,
        cachedRange: !isCurrent && loadState.error ? dataRange : null,
        loadState,
        invalidateData,
    };
}
