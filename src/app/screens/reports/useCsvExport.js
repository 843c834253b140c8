import {LIMITS} from '@vitrina/contract';
import {useEffect, useRef} from 'react';
import {useOverlays, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useActions} from 'app/store';
import {createCsvFileName} from 'core/reports/csvExport';

const NARROWING_REASON_BY_CODE = {limit_exceeded: 'tooLarge', timeout: 'timeout'};

/**
 * Returns `[exportCsv, isExporting]`.
 *
 * @param {{query: object, filterNames: string[], refreshReport: () => void, onPickRange: () => void}} options `refreshReport` makes the
 *     page's totals match the file. `onPickRange` is offered for an export that is too large.
 */
export function useCsvExport({query, filterNames, refreshReport, onPickRange}) {
    const {t, locale} = useTranslation();
    const {fileSharer} = useAdapters();
    const {downloadPlaysCsv} = useActions();
    const {confirm} = useOverlays();
    const abortControllerRef = useRef(null);

    // Leaving the page discards the export, so that no share sheet opens over another page or another user's session.
    useEffect(() => () => abortControllerRef.current?.abort(), []);

    /** @param {'tooLarge' | 'timeout'} reason */
    async function suggestNarrowing(reason) {
        const isConfirmed = await confirm({
            title: t(`reports.export.${reason}.title`),
            message: t(`reports.export.${reason}.message`, {limit: LIMITS.reportExportRows}),
            confirmLabel: t('reports.range.change'),
        });

        if (isConfirmed) {
            onPickRange();
        }
    }

    return useWriteAction(async () => {
        abortControllerRef.current = new AbortController();
        refreshReport();

        const [{value: text, reason: error}] = await Promise.allSettled([downloadPlaysCsv({...query, locale})]);

        if (abortControllerRef.current.signal.aborted) {
            return;
        }

        if (!error) {
            const fileName = createCsvFileName([t('reports.export.fileName'), ...filterNames], query);

            await fileSharer.shareTextFile({fileName, mimeType: 'text/csv', text});
        } else if (NARROWING_REASON_BY_CODE[error.code]) {
            suggestNarrowing(NARROWING_REASON_BY_CODE[error.code]);
        } else {
            throw error;
        }
    });
}
