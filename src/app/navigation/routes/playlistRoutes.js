import {useEffect, useRef} from 'react';
import {MissingPlaylistScreen, PlaylistEditorScreen} from 'app/screens/playlists/editor/PlaylistEditorScreen';
import {NoPlaylistSelected, PlaylistsScreen} from 'app/screens/playlists/list/PlaylistsScreen';
import {usePlaylistEditor} from 'app/screens/playlists/editor/usePlaylistEditor';
import {NEW_PLAYLIST_ID} from 'app/screens/playlists/picker/usePlaylistPicker';
import {useCollectionStatus, useRecord} from 'app/store';
import {ListDetailRoute} from '../ListDetailRoute';
import {useUnsavedChangesGuard} from '../useUnsavedChangesGuard';

/** `onReplace(id)` shows another playlist in place of this one. Beside the list there is no `onBack`, and the editor stays open after a save. */
function PlaylistEditorPane({id, onBack, onClose, onReplace}) {
    const isNew = id === NEW_PLAYLIST_ID;
    const {editor, draft} = usePlaylistEditor(isNew ? undefined : id);
    const playlist = useRecord('playlists', id);
    const loadState = useCollectionStatus('playlists');
    const leaveWithoutPrompt = useUnsavedChangesGuard(draft.isDirty);
    const isMountedRef = useRef(false);

    useEffect(() => {
        isMountedRef.current = true;

        return () => {
            isMountedRef.current = false;
        };
    }, []);

    // A slow write can finish after the operator has left, and must not navigate then.
    const leaveAfterWrite = (navigate) => isMountedRef.current && leaveWithoutPrompt(navigate);

    if (!isNew && !playlist && !draft.isDirty) {
        return <MissingPlaylistScreen loadState={loadState} onBack={onBack} onClose={onClose} />;
    }

    return (
        <PlaylistEditorScreen
            editor={editor}
            draft={draft}
            playlist={playlist}
            isNew={isNew}
            onBack={onBack}
            onSaved={(savedPlaylist) => leaveAfterWrite(onBack ?? (() => onReplace(savedPlaylist.id)))}
            onOpen={(otherId) => isMountedRef.current && onReplace(otherId)}
            onDeleted={() => leaveAfterWrite(onClose)}
        />
    );
}

function PlaylistEditorRoute({navigation, route}) {
    const id = route.params?.playlistId ?? NEW_PLAYLIST_ID;

    return (
        <PlaylistEditorPane
            key={id}
            id={id}
            onBack={navigation.goBack}
            onClose={navigation.goBack}
            onReplace={(playlistId) => navigation.replace('PlaylistEditor', {playlistId})}
        />
    );
}

function PlaylistsRoute({navigation}) {
    const loadState = useCollectionStatus('playlists');
    const setSelectedId = (selectedId) => navigation.setParams({selectedId});

    return (
        <ListDetailRoute
            collectionName="playlists"
            detailRouteName="PlaylistEditor"
            idParamName="playlistId"
            placeholder={<NoPlaylistSelected />}
            renderList={({selectedId, openDetail}) => (
                <PlaylistsScreen
                    loadState={loadState}
                    selectedId={selectedId}
                    onOpen={openDetail}
                    onDeleted={(id) => id === selectedId && setSelectedId(undefined)}
                    onBack={navigation.goBack}
                />
            )}
            renderDetail={(detail) => <PlaylistEditorPane {...detail} onReplace={setSelectedId} />}
        />
    );
}

export const playlistRoutes = [
    {name: 'Playlists', path: 'playlists', component: PlaylistsRoute},
    {name: 'PlaylistEditor', path: 'playlists/:playlistId', component: PlaylistEditorRoute},
];
