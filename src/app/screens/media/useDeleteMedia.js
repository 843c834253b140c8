import {useTranslation} from 'react-i18next';
import {useOverlays} from 'app/hooks';
import {useActions, useRecordGetter} from 'app/store';
import {useStoreContext} from 'app/store/StoreProvider';
import {deleteMediaItems} from 'core/media/mediaDeletion';
import {listShowingScreens, listUsingPlaylists} from 'core/media/mediaUsage';
import {DeletionImpact} from './DeletionImpact';
import {useBulkWrite} from './useBulkWrite';

/** Returns `[deleteItems, progress]`. `deleteItems(mediaIds)` asks first, and resolves to the ids that were deleted. */
export function useDeleteMedia() {
    const {t} = useTranslation();
    const {confirm} = useOverlays();
    const {deleteMedia} = useActions();
    const {collections} = useStoreContext().store;
    const {writeItems, progress, showResultToast} = useBulkWrite('media.delete.partial');
    const getRecord = useRecordGetter();
    const getSingleName = (mediaIds) => mediaIds.length === 1 && getRecord('media', mediaIds[0])?.name;

    async function confirmDeletion(mediaIds, serverPlaylists) {
        const isRepeated = serverPlaylists.length > 0;

        if (isRepeated) {
            await Promise.all([collections.playlists.refresh(), collections.screens.refresh()]);
        }

        const playlists = [...serverPlaylists, ...listUsingPlaylists(collections.playlists.getRecords(), mediaIds)];
        const playlistById = new Map(playlists.map((playlist) => [playlist.id, {becomesEmpty: false, ...playlist}]));
        const playlistIds = [...playlistById.keys()];
        const screens = listShowingScreens({
            screens: collections.screens.getRecords(),
            playlistIds,
            mediaIds,
            getRecord,
            instant: Date.now(),
        });
        const name = getSingleName(mediaIds);

        const isConfirmed = await confirm({
            title: name ? t('media.delete.titleNamed', {name}) : t('media.delete.title', {count: mediaIds.length}),
            message: isRepeated ? t('media.delete.newlyUsed') : t('media.delete.message'),
            children: <DeletionImpact playlists={[...playlistById.values()]} screens={screens} />,
            confirmLabel: t('common.delete'),
            destructive: true,
            isWrite: true,
        });

        return isConfirmed ? playlistIds : null;
    }

    async function deleteItems(mediaIds) {
        const count = mediaIds.length;
        const name = getSingleName(mediaIds);
        const result = await deleteMediaItems(mediaIds, {confirmDeletion, deleteMedia, writeItems});

        showResultToast(result, {totalCount: count, message: name ? t('media.delete.doneNamed', {name}) : t('media.delete.done', {count})});

        return result.succeededIds;
    }

    return [deleteItems, progress];
}
