import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {Thumbnail} from 'app/components';
import {useRecordsById} from 'app/store';

const COVER_CANDIDATE_COUNT = 4;

/** The first picture among the leading items of `playlist`, which may be undefined. Also takes Thumbnail's props. */
export function PlaylistThumbnail({playlist, ...thumbnailProps}) {
    const mediaIds = playlist?.items.slice(0, COVER_CANDIDATE_COUNT).map(({mediaId}) => mediaId) ?? [];
    const coverMedia = useRecordsById('media', mediaIds).find(({thumbnailUrl}) => thumbnailUrl);

    return <Thumbnail uri={coverMedia?.thumbnailUrl} fallbackIcon={faListUl} {...thumbnailProps} />;
}
