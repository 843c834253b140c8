import {isFailedFile} from '@vitrina/contract';
import {useState} from 'react';
import {useErrorToast, useOverlays, useUndoAction} from 'app/hooks';
import {useFormatters, useTranslation} from 'app/i18n';
import {useActions, useRecordGetter} from 'app/store';
import {useStoreContext} from 'app/store/StoreProvider';
import {listUsingPlaylists} from 'core/media/mediaUsage';
import {DeletionImpact} from './DeletionImpact';
import {useAffectedScreensGetter} from './ScreenImpact';

/**
 * Returns `[deleteItems, isDeleting]`. `deleteItems(mediaIds)` asks first, and resolves to true when it has deleted them. It never removes
 * an item from a playlist or a sign that the user has not been shown.
 */
export function useDeleteMedia() {
    const {t} = useTranslation();
    const {formatBytes} = useFormatters();
    const {confirm, showToast} = useOverlays();
    const {deleteMedia} = useActions();
    const {collections} = useStoreContext().store;
    const showErrorToast = useErrorToast();
    const getRecord = useRecordGetter();
    const getAffectedScreens = useAffectedScreensGetter();
    const createUndoAction = useUndoAction();
    const [isDeleting, setIsDeleting] = useState(false);
    const listRecords = (mediaIds) => mediaIds.map((id) => getRecord('media', id)).filter(Boolean);

    function describeDeletion(mediaIds) {
        const sizeBytes = listRecords(mediaIds).reduce((sum, media) => sum + media.sizeBytes, 0);

        if (listRecords(mediaIds).every(isFailedFile)) {
            return t('mediaActions.delete.message');
        }

        return sizeBytes > 0 ? t('mediaActions.delete.sizeMessage', {size: formatBytes(sizeBytes)}) : t('mediaActions.delete.restorable');
    }

    /** Resolves to the `playlistIds` and `signIds` that the user accepted, or to null. `serverUsage` is the `details` of `media_in_use`. */
    async function confirmDeletion({mediaIds, name, serverUsage}) {
        const playlists = [
            ...(serverUsage?.playlists ?? []),
            ...listUsingPlaylists(collections.playlists.recordSet.getRecords(), mediaIds),
        ];
        const playlistById = new Map(playlists.map((playlist) => [playlist.id, {becomesEmpty: false, ...playlist}]));
        const signs = collections.media.recordSet
            .getRecords()
            .filter(({id, sign}) => sign && mediaIds.includes(sign.photoMediaId) && !mediaIds.includes(id));
        const signById = new Map([...(serverUsage?.signs ?? []), ...signs].map((sign) => [sign.id, sign]));

        const isConfirmed = await confirm({
            title: name ? t('mediaActions.delete.titleNamed', {name}) : t('mediaActions.delete.title', {count: mediaIds.length}),
            message: serverUsage ? t('mediaActions.delete.newlyUsed') : describeDeletion(mediaIds),
            children: (
                <DeletionImpact
                    mediaItems={listRecords(mediaIds)}
                    playlists={[...playlistById.values()]}
                    signs={[...signById.values()]}
                    screens={getAffectedScreens({mediaIds})}
                />
            ),
            confirmLabel: t('common.delete'),
            destructive: true,
            isWrite: true,
        });

        return isConfirmed ? {playlistIds: [...playlistById.keys()], signIds: [...signById.keys()]} : null;
    }

    async function deleteItems(mediaIds, serverUsage) {
        const name = mediaIds.length === 1 && getRecord('media', mediaIds[0])?.name;
        const confirmation = await confirmDeletion({mediaIds, name, serverUsage});
        const count = listRecords(mediaIds).length;
        const isRestorable = !listRecords(mediaIds).every(isFailedFile);

        if (!confirmation) {
            return false;
        }

        try {
            setIsDeleting(true);

            const activityId = await deleteMedia(mediaIds, confirmation.playlistIds, confirmation.signIds);
            const message = name ? t('mediaActions.delete.doneNamed', {name}) : t('mediaActions.delete.done', {count});

            showToast({message, action: isRestorable && createUndoAction(activityId)});

            return true;
        } catch (error) {
            if (error.code === 'media_in_use') {
                await Promise.all([collections.playlists.loader.refreshData(), collections.screens.loader.refreshData()]);

                return deleteItems(mediaIds, error.details);
            }

            showErrorToast(error);

            return false;
        } finally {
            setIsDeleting(false);
        }
    }

    return [deleteItems, isDeleting];
}
