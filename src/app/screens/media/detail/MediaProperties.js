import {getMediaType} from '@vitrina/contract';
import {ListRow, RowGroup} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {useFolderPathFormatter} from '../browser/useFolderTree';

export function MediaProperties({media}) {
    const {t} = useTranslation();
    const {formatBytes, formatDateTime, formatDuration} = useFormatters();
    const formatFolderPath = useFolderPathFormatter();
    const appliedEdits = getMediaType(media).fileEdits.filter((field) => media.edits?.[field]);

    const properties = {
        type: t([`media.types.${media.type}`, 'common.unknownValue']),
        size: media.sizeBytes && formatBytes(media.sizeBytes),
        pageCount: media.pageCount && String(media.pageCount),
        dimensions: !media.pageCount && !getMediaType(media).isLaidOutPerScreen && media.width && `${media.width} × ${media.height}`,
        duration: media.durationSec && formatDuration(Math.ceil(media.durationSec)),
        edits: appliedEdits.map((field) => t(`mediaEditing.applied.${field}`)).join(' · '),
        [getMediaType(media).isFile ? 'uploadedAt' : 'addedAt']: formatDateTime(media.uploadedAt),
        folder: formatFolderPath(media.folderId),
    };

    return (
        <RowGroup>
            {Object.entries(properties)
                .filter(([, value]) => value)
                .map(([name, value]) => (
                    <ListRow key={name} label={t(`mediaDetail.detail.${name}`)} value={value} testID={`media-fact-${name}`} />
                ))}
        </RowGroup>
    );
}
