import {LIMITS} from '@vitrina/contract';
import {useEffect, useRef} from 'react';
import {useOverlays, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {useActions, useRecord} from 'app/store';
import {createReportFileName} from 'core/reports/reportFiles';

const NARROWING_REASON_BY_CODE = {limit_exceeded: 'tooLarge', timeout: 'timeout'};

/**
 * Returns `[exportReport(exportName), isExporting]`. `exportName` is `plays`, `uptime`, `outages` or `proof`.
 *
 * @param {{query: object, filters: object[], refreshReport: () => void, onPickRange: () => void}} options `refreshReport` makes the
 *     page's totals match the file. `onPickRange` is offered for an export that is too large.
 */
export function useReportExport({query, filters, refreshReport, onPickRange}) {
    const {t, locale} = useTranslation();
    const {fileSharer} = useAdapters();
    const {downloadReportFile} = useActions();
    const group = useRecord('groups', query.groupId);
    const {confirm} = useOverlays();
    const abortControllerRef = useRef(null);

    // Leaving the page discards the export, so that no share sheet opens over another page or another user's session.
    useEffect(() => () => abortControllerRef.current?.abort(), []);

    /** @param {'tooLarge' | 'timeout'} reason */
    async function suggestNarrowing(reason, exportName) {
        const isConfirmed = await confirm({
            title: t(`reports.export.${reason}.title`),
            message:
                exportName === 'plays'
                    ? t(`reports.export.${reason}.message`, {limit: LIMITS.reportExportRows})
                    : t('reports.export.narrowingHint'),
            confirmLabel: t('reports.range.change'),
        });

        if (isConfirmed) {
            onPickRange();
        }
    }

    return useWriteAction(async (exportName) => {
        abortControllerRef.current = new AbortController();
        refreshReport();

        const [{value: download, reason: error}] = await Promise.allSettled([downloadReportFile(exportName, {...query, locale})]);

        if (abortControllerRef.current.signal.aborted) {
            return;
        }

        if (!error) {
            const {extension, ...file} = download;
            const names = [t(`reports.export.fileNames.${exportName}`), group?.name, ...filters.map(({selectedName}) => selectedName)];

            await fileSharer.shareFile({...file, fileName: createReportFileName(names.filter(Boolean), query, extension)});
        } else if (NARROWING_REASON_BY_CODE[error.code]) {
            suggestNarrowing(NARROWING_REASON_BY_CODE[error.code], exportName);
        } else {
            throw error;
        }
    });
}
