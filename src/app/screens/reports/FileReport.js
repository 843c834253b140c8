import {faFilePdf} from '@fortawesome/free-solid-svg-icons/faFilePdf';
import {Button, ListRow, RowGroup, SectionHeader, Stack, Thumbnail} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {MediaThumbnail} from '../media/MediaThumbnail';

function VersionRow({media, version: {fileRevision, replacedAt, thumbnailUrl, firstDate, lastDate, plays, secondsPlayed}}) {
    const {t} = useTranslation();
    const {formatCalendarRange, formatDuration, formatNumber} = useFormatters();

    return (
        <ListRow
            strong
            label={replacedAt ? t('reports.versions.replaced') : t('reports.versions.current')}
            description={`${formatCalendarRange(firstDate, lastDate)} · ${formatDuration(secondsPlayed)}`}
            value={formatNumber(plays)}
            leading={replacedAt || !media ? <Thumbnail size="small" uri={thumbnailUrl} /> : <MediaThumbnail size="small" media={media} />}
            testID={`report-version-${fileRevision}`}
        />
    );
}

/** The proof of play of one file, and its plays per version if it has been replaced. `media` is undefined for a deleted one. */
export function FileReport({media, versions, isExporting, onExport}) {
    const {t} = useTranslation();

    return (
        <Stack>
            <Button
                isWrite
                variant="subtle"
                icon={faFilePdf}
                label={t('reports.proof.action')}
                busy={isExporting}
                onPress={onExport}
                testID="report-proof"
            />
            {versions && (
                <>
                    <SectionHeader title={t('reports.versions.title')} />
                    <RowGroup>
                        {versions.map((version) => (
                            <VersionRow key={version.fileRevision} media={media} version={version} />
                        ))}
                    </RowGroup>
                </>
            )}
        </Stack>
    );
}
