import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useCallback, useMemo} from 'react';
import {Button, EmptyState, LoadFallback, OptionPicker, Thumbnail} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useCollectionStatus, useRecords} from 'app/store';
import {ItemsCaption, ScheduleCaption} from 'app/screens/playlists/PlaylistCaptions';
import {PlaylistThumbnail} from 'app/screens/playlists/PlaylistThumbnail';

/** Stands for a playlist that does not exist yet, in a route's params and as the picker's result. */
export const NEW_PLAYLIST_ID = 'new';

function getRowProps({playlist}) {
    if (!playlist) {
        return {leading: <Thumbnail size="small" fallbackIcon={faBan} />};
    }

    return {
        leading: <PlaylistThumbnail playlist={playlist} size="small" />,
        children: (
            <>
                <ItemsCaption items={playlist.items} />
                {playlist.schedule && <ScheduleCaption schedule={playlist.schedule} />}
            </>
        ),
    };
}

function PlaylistPicker({allowsNone, allowsNew, excludedIds, writeAction, ...pickerProps}) {
    const {t} = useTranslation();
    const loadState = useCollectionStatus('playlists');
    const playlists = useRecords('playlists');

    const options = useMemo(() => {
        const playlistOptions = playlists
            .filter(({id}) => !excludedIds?.includes(id))
            .map((playlist) => ({value: playlist.id, label: playlist.name, playlist}));

        return allowsNone && playlists.length > 0
            ? [{value: null, label: t('playlists.picker.none')}, ...playlistOptions]
            : playlistOptions;
    }, [playlists, excludedIds, allowsNone, t]);

    const emptyState = loadState.hasData ? (
        <EmptyState
            icon={faListUl}
            title={playlists.length > 0 ? t('playlists.picker.noOthers') : t('playlists.list.empty.title')}
            message={allowsNew ? t('playlists.list.empty.message') : t('playlists.picker.createHint')}
        />
    ) : (
        <LoadFallback loadState={loadState} />
    );

    const footer = allowsNew && (
        <Button
            isWrite
            variant="subtle"
            icon={faPlus}
            label={t('playlists.new')}
            onPress={() => pickerProps.onClose(NEW_PLAYLIST_ID)}
            testID="picker-new-playlist"
        />
    );

    return (
        <OptionPicker
            title={t('playlists.picker.title')}
            options={options}
            getRowProps={(option) => ({
                ...getRowProps(option),
                permission: writeAction && {action: writeAction, records: [option.playlist]},
            })}
            searchPlaceholder={t('playlists.list.search')}
            emptyState={emptyState}
            footer={footer}
            {...pickerProps}
        />
    );
}

/**
 * Returns `pickPlaylist(options)`, which resolves to a playlist's id, or to undefined when the sheet is dismissed. `options` takes
 * OptionPicker's props, such as `title` and `selectedValue`, and:
 * - `allowsNone` adds "No playlist", whose value is null.
 * - `allowsNew` adds "New playlist", whose value is NEW_PLAYLIST_ID.
 * - `excludedIds` hides those playlists.
 * - `writeAction` disables the playlists on which the user may not perform it.
 */
export function usePlaylistPicker() {
    const {showOverlay} = useOverlays();

    return useCallback((options) => showOverlay(PlaylistPicker, options), [showOverlay]);
}
