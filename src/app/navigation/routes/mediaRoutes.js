import {useNavigation} from '@react-navigation/native';
import {useWindowDimensions} from 'react-native';
import {MediaDetailScreen} from 'app/screens/media/detail/MediaDetailScreen';
import {MediaLibraryScreen} from 'app/screens/media/library/MediaLibraryScreen';
import {MediaPlaceholder} from 'app/screens/media/library/MediaPlaceholder';
import {useUploadSheet} from 'app/screens/uploads/useUploadSheet';
import {useCollectionStatus, useRecord, useRefresh} from 'app/store';
import {useIsWideLayout} from 'app/theme';
import {queryParamsSchema} from 'core/media/libraryQuery';
import {ListDetailRoute} from '../ListDetailRoute';

const LIBRARY_PANE_PERCENT = 55;

function MediaDetailPane({id: mediaId, onBack, onClose}) {
    const navigation = useNavigation();

    return (
        <MediaDetailScreen
            media={useRecord('media', mediaId)}
            loadState={{...useCollectionStatus('media'), ...useRefresh(['media', 'playlists'])}}
            onBack={onBack}
            onClose={onClose}
            onDeleted={() => navigation.isFocused() && onClose()}
            onEditSign={() => navigation.navigate('EditSign', {mediaId})}
            onAddText={({folderId}) => navigation.navigate('WriteSign', {photoMediaId: mediaId, folderId: folderId ?? undefined})}
            onDuplicateSign={({folderId}) => navigation.navigate('WriteSign', {sourceMediaId: mediaId, folderId: folderId ?? undefined})}
            onOpenPlaylist={(playlistId) => navigation.navigate('PlaylistEditor', {playlistId})}
            onOpenReport={() => navigation.navigate('Reports', {mediaId})}
        />
    );
}

function MediaDetailRoute({navigation, route}) {
    return <MediaDetailPane key={route.params.mediaId} id={route.params.mediaId} onBack={navigation.goBack} onClose={navigation.goBack} />;
}

function MediaRoute({navigation, route}) {
    const query = queryParamsSchema.parse(route.params ?? {});
    const {folderId} = query;
    const openUploadSheet = useUploadSheet();
    const {width} = useWindowDimensions();
    const paneWidth = useIsWideLayout() ? (width * LIBRARY_PANE_PERCENT) / 100 : width;

    return (
        <ListDetailRoute
            collectionName="media"
            detailRouteName="MediaDetail"
            idParamName="mediaId"
            listWidth={`${LIBRARY_PANE_PERCENT}%`}
            placeholder={<MediaPlaceholder />}
            renderDetail={(detail) => <MediaDetailPane {...detail} />}
            renderList={({selectedId, openDetail}) => (
                <MediaLibraryScreen
                    query={query}
                    onChangeQuery={(changes) => navigation.setParams(changes.folderId === null ? {folderId: undefined} : changes)}
                    width={paneWidth}
                    selectedId={selectedId}
                    onOpenMedia={openDetail}
                    onUpload={() =>
                        openUploadSheet({
                            folderId,
                            onWriteSign: () => navigation.navigate('WriteSign', {folderId: folderId ?? undefined}),
                            onAddWebPage: () => navigation.navigate('AddWebPage', {folderId: folderId ?? undefined}),
                        })
                    }
                    onBack={navigation.goBack}
                />
            )}
        />
    );
}

export const mediaRoutes = [
    {name: 'Media', path: 'media', component: MediaRoute},
    {name: 'MediaDetail', path: 'media/:mediaId', component: MediaDetailRoute},
];
