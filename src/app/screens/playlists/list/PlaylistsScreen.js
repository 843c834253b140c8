import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useCallback, useDeferredValue, useState} from 'react';
import {EmptyState, IconButton, List, NoSearchResults, Page, SearchField} from 'app/components';
import {useTranslation} from 'app/i18n';
import {useDerivedValue} from 'app/store';
import {createNameMatcher} from 'core/sync/recordKeys';
import {PlaylistRow} from './PlaylistRow';
import {usePlaylistMenu} from 'app/screens/playlists/usePlaylistMenu';
import {NEW_PLAYLIST_ID} from 'app/screens/playlists/picker/usePlaylistPicker';

function useMatchingIds(query) {
    return useDerivedValue(
        'playlists',
        useCallback((playlists) => playlists.filter(createNameMatcher(query)).map(({id}) => id), [query]),
    );
}

export function PlaylistsScreen({loadState, selectedId, onOpen, onDeleted, onBack}) {
    const {t} = useTranslation();
    const [query, setQuery] = useState('');
    const deferredQuery = useDeferredValue(query);
    const playlistIds = useMatchingIds(deferredQuery);
    const openMenu = usePlaylistMenu({onOpen, onDeleted});
    const isSearchable = Boolean(query || deferredQuery) || playlistIds.length > 0;
    const createAction = {icon: faPlus, label: t('playlists.new'), isWrite: true, onPress: () => onOpen(NEW_PLAYLIST_ID)};

    const emptyState = (
        <EmptyState
            icon={faListUl}
            title={t('playlists.list.empty.title')}
            message={t('playlists.list.empty.message')}
            action={{...createAction, testID: 'playlists-create-first'}}
        />
    );

    return (
        <Page
            title={t('playlists.title')}
            onBack={onBack}
            actions={<IconButton {...createAction} testID="playlists-create" />}
            toolbar={
                isSearchable && (
                    <SearchField value={query} onChangeText={setQuery} placeholder={t('playlists.list.search')} testID="playlists-search" />
                )
            }
            scrollable={false}
            testID="playlists">
            <List
                data={playlistIds}
                renderItem={({item: id}) => (
                    <PlaylistRow playlistId={id} isSelected={id === selectedId} onOpen={onOpen} onOpenMenu={openMenu} />
                )}
                loadState={loadState}
                scrollResetKey={deferredQuery}
                emptyState={deferredQuery ? <NoSearchResults /> : emptyState}
            />
        </Page>
    );
}

export function NoPlaylistSelected() {
    const {t} = useTranslation();

    return (
        <EmptyState
            icon={faListUl}
            tone="neutral"
            title={t('playlists.list.placeholder.title')}
            message={t('playlists.list.placeholder.message')}
            testID="playlist-placeholder"
        />
    );
}
