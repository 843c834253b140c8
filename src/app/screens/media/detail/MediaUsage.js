import {faChartColumn} from '@fortawesome/free-solid-svg-icons/faChartColumn';
import {useCallback} from 'react';
import {Icon, ListRow, RowGroup, SectionHeader, Status} from 'app/components';
import {useNow, useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useDerivedValue, useRecord, useRecordGetter, useRecordsById} from 'app/store';
import {listShowingScreens, listUsingPlaylists} from 'core/media/mediaUsage';
import {getCombinedApplyState} from 'core/screens/applyState';
import {ItemsCaption} from '../../playlists/PlaylistCaptions';
import {PlaylistThumbnail} from '../../playlists/PlaylistThumbnail';

const MAX_INLINE_PLAYLISTS = 5;

export function useUsingPlaylistIds(mediaId) {
    return useDerivedValue(
        'playlists',
        useCallback((playlists) => listUsingPlaylists(playlists, [mediaId]).map(({id}) => id), [mediaId]),
    );
}

export function ShowingStatus({mediaId, playlistIds}) {
    const {t} = useTranslation();
    const getRecord = useRecordGetter();
    const instant = useNow();
    const {screenCount, appliedCount, applyState} = useDerivedValue(
        ['screens', 'playlists'],
        useCallback(
            (allScreens) => {
                const screens = listShowingScreens({screens: allScreens, playlistIds, mediaIds: [mediaId], getRecord, instant});

                return {
                    screenCount: screens.length,
                    appliedCount: screens.filter((screen) => getCombinedApplyState([screen]) === 'applied').length,
                    applyState: getCombinedApplyState(screens),
                };
            },
            [playlistIds, mediaId, getRecord, instant],
        ),
    );
    const isUsedOnOtherScreens = useRecord('media', mediaId)?.isUsedOnOtherScreens;
    const idleLabel = t(isUsedOnOtherScreens ? 'mediaDetail.detail.onNoOwnScreen' : 'mediaDetail.detail.onNoScreen');
    const unappliedLabel =
        screenCount > 0 ? t(`uploads.status.showing.${applyState}`, {target: t('common.screenCount', {count: screenCount})}) : idleLabel;

    return (
        <Status
            variant="bodyStrong"
            tone={appliedCount > 0 ? 'success' : 'neutral'}
            label={appliedCount > 0 ? t('mediaDetail.detail.onScreens', {count: appliedCount}) : unappliedLabel}
            testID="media-showing"
        />
    );
}

export function UsageSection({playlistIds, onOpenPlaylist, onOpenReport}) {
    const {t} = useTranslation();
    const {pickOption} = useOverlays();
    const getRecord = useRecordGetter();
    const playlists = useRecordsById('playlists', playlistIds.slice(0, MAX_INLINE_PLAYLISTS));

    async function showAllPlaylists() {
        const options = playlistIds.map((id) => ({value: id, label: getRecord('playlists', id)?.name}));
        const playlistId = await pickOption({title: t('mediaDetail.detail.playlists'), options});

        if (playlistId) {
            onOpenPlaylist(playlistId);
        }
    }

    const showAllAction = playlistIds.length > MAX_INLINE_PLAYLISTS && {
        label: t('mediaDetail.detail.allPlaylists', {totalCount: playlistIds.length}),
        onPress: showAllPlaylists,
        testID: 'media-all-playlists',
    };

    return (
        <>
            <SectionHeader title={t('mediaDetail.detail.playlists')} action={showAllAction} />
            <RowGroup testID="media-playlists">
                {playlists.length === 0 && <ListRow color="textSecondary" label={t('mediaDetail.detail.noPlaylists')} />}
                {playlists.map((playlist) => (
                    <ListRow
                        strong
                        key={playlist.id}
                        label={playlist.name}
                        numberOfLines={2}
                        leading={<PlaylistThumbnail playlist={playlist} size="small" />}
                        onPress={() => onOpenPlaylist(playlist.id)}
                        testID={`media-playlist-${playlist.id}`}>
                        <ItemsCaption items={playlist.items} />
                    </ListRow>
                ))}
            </RowGroup>
            <RowGroup>
                <ListRow
                    label={t('mediaDetail.detail.report')}
                    leading={<Icon icon={faChartColumn} size={16} color="accent" />}
                    onPress={onOpenReport}
                    testID="media-report"
                />
            </RowGroup>
        </>
    );
}
