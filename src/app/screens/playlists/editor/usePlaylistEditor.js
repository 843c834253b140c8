import {useCallback, useState, useSyncExternalStore} from 'react';
import {v4 as createUuid} from 'uuid';
import {useDerivedValue} from 'app/store';
import {useStoreContext} from 'app/store/StoreProvider';
import {createPlaylistEditor} from 'core/playlists/playlistEditor';
import {usePlaylistNames} from 'app/screens/playlists/usePlaylistNames';

/** Returns the same `editor` on every render, and its current `draft`. `playlistId` must not change, and is undefined for a new playlist. */
export function usePlaylistEditor(playlistId) {
    const {store, actions} = useStoreContext();
    const {suggestNewName} = usePlaylistNames();
    const [editor] = useState(() =>
        createPlaylistEditor({store, actions, playlistId, suggestedName: playlistId ? '' : suggestNewName(), idempotencyKey: createUuid()}),
    );
    const draftState = useSyncExternalStore(editor.state.subscribe, editor.state.getValue);
    const draft = useDerivedValue(
        ['playlists', 'media', 'screens', 'groups'],
        useCallback(() => editor.getDraft(draftState), [editor, draftState]),
    );

    return {editor, draft};
}
