import {playlistChangesSchema} from '@vitrina/contract';
import {v4 as createUuid} from 'uuid';
import {useErrorToast, useOverlays, useUndoAction} from 'app/hooks';
import {getFieldErrors, useTranslation} from 'app/i18n';
import {useActions, useRecordGetter} from 'app/store';
import {usePlaylistNames} from 'app/screens/playlists/usePlaylistNames';
import {useAssignNewPlaylist} from './useAssignNewPlaylist';
import {NEW_PLAYLIST_ID, usePlaylistPicker} from './usePlaylistPicker';

/** Returns `addToPlaylist(mediaIds)`, which asks for a playlist, resolves to true when the items were added, and never rejects. */
export function useAddToPlaylist() {
    const {t} = useTranslation();
    const {prompt, showToast} = useOverlays();
    const {createPlaylist, appendPlaylistItems} = useActions();
    const {suggestNewName, getNameWarning} = usePlaylistNames();
    const showErrorToast = useErrorToast();
    const createUndoAction = useUndoAction();
    const pickPlaylist = usePlaylistPicker();
    const createAssignAction = useAssignNewPlaylist();
    const getRecord = useRecordGetter();

    function showAddedToast({name}, count, activityId, secondaryAction) {
        showToast({message: t('playlists.addTo.added', {count, name}), action: createUndoAction(activityId), secondaryAction});
    }

    /** Returns the request form of `items`, or undefined after a toast with the reason why they are invalid. */
    function parseItems(items) {
        const parseResult = playlistChangesSchema.safeParse({items});

        if (!parseResult.success) {
            showToast({message: getFieldErrors(t, parseResult).items, isError: true});
        }

        return parseResult.data?.items;
    }

    async function createWithItems(addedItems) {
        const items = parseItems(addedItems);
        const idempotencyKey = createUuid();
        let playlist;

        if (items) {
            await prompt({
                title: t('playlists.new'),
                initialValue: suggestNewName(),
                getWarning: getNameWarning,
                confirmLabel: t('common.create'),
                onSubmit: async (name) => (playlist = await createPlaylist({name, items}, idempotencyKey)),
            });
        }

        if (playlist) {
            showAddedToast(playlist, items.length, idempotencyKey, createAssignAction(playlist));
        }

        return Boolean(playlist);
    }

    async function appendItems(playlistId, addedItems) {
        if (!parseItems([...(getRecord('playlists', playlistId)?.items ?? []), ...addedItems])) {
            return false;
        }

        const mediaIds = addedItems.map(({mediaId}) => mediaId);
        const playlist = getRecord('playlists', playlistId);

        showAddedToast(playlist, addedItems.length, await appendPlaylistItems(playlistId, mediaIds));

        return true;
    }

    return async function addToPlaylist(mediaIds) {
        const addedItems = mediaIds.map((mediaId) => ({mediaId}));
        const playlistId = await pickPlaylist({title: t('playlists.addTo.title'), allowsNew: true, writeAction: 'playlists.update'});

        if (!playlistId) {
            return false;
        }

        if (playlistId === NEW_PLAYLIST_ID) {
            return createWithItems(addedItems);
        }

        return appendItems(playlistId, addedItems).catch((error) => {
            showErrorToast(error);

            return false;
        });
    };
}
