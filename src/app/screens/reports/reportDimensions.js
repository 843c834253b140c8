import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {Thumbnail} from 'app/components';
import {useRecord} from 'app/store';
import {MediaThumbnail} from '../media/MediaThumbnail';
import {ScreenThumbnail} from '../screenManagement/ScreenThumbnail';

/**
 * What a report is grouped and filtered by.
 *
 * @typedef {object} Dimension
 * @property {'screens' | 'media'} name Its collection, and its key in the translations.
 * @property {string} idField Its field in a report query and in a summary's rows.
 * @property {string} summaryField The summary's list of its rows.
 */

export const SCREEN_DIMENSION = {name: 'screens', idField: 'screenId', summaryField: 'screens'};
export const MEDIA_DIMENSION = {name: 'media', idField: 'mediaId', summaryField: 'topMedia'};

export function DimensionThumbnail({dimension, id, isDeleted}) {
    const record = useRecord(dimension.name, id);

    if (isDeleted) {
        return <Thumbnail size="small" fallbackIcon={faTrashCan} />;
    }

    return dimension === MEDIA_DIMENSION ? (
        <MediaThumbnail size="small" media={record} />
    ) : (
        <ScreenThumbnail size="small" screen={record} />
    );
}
