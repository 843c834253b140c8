import {faEllipsisVertical} from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faStopwatch} from '@fortawesome/free-solid-svg-icons/faStopwatch';
import {getItemDurationRange} from '@vitrina/contract';
import {useRef} from 'react';
import {Button, DenialNotice, EmptyState, IconButton, Layer, MissingRecordPage, Page, Row, Text} from 'app/components';
import {useIsPermitted, useOverlays} from 'app/hooks';
import {getFieldErrors, useTranslation} from 'app/i18n';
import {useRecord} from 'app/store';
import {validateDraft} from 'core/playlists/playlistDraft';
import {DraftNotices, LoadErrorNotice, PlaylistFields} from './PlaylistFields';
import {PlaylistItemList} from 'app/screens/playlists/items/PlaylistItemList';
import {PlaylistPreview} from './PlaylistPreview';
import {SyncWarning} from './SyncWarning';
import {useDraftActions} from './useDraftActions';
import {usePlaylistMenu} from 'app/screens/playlists/usePlaylistMenu';
import {useSaveDraft} from './useSaveDraft';

// With more items the end of the list is out of view, so "Add items" moves to the footer.
const MAX_ITEM_COUNT_FOR_INLINE_ADD = 4;

/**
 * @param {object} props
 * @param {object} props.editor With `draft`, the result of `usePlaylistEditor`.
 * @param {Playlist} [props.playlist] The stored version. Undefined when it is new or was deleted.
 */
export function PlaylistEditorScreen({editor, draft, playlist, isNew, onBack, onSaved, onOpen, onDeleted}) {
    const {t} = useTranslation();
    const {showOverlay} = useOverlays();
    const listRef = useRef(null);
    const {addItems, setImageDurations, changeSchedule, assignScreens, hasImages} = useDraftActions(editor);
    const openPlaylistMenu = usePlaylistMenu({onOpen, onDeleted});
    const errors = getFieldErrors(t, validateDraft(draft));
    const invalidMedia = useRecord('media', draft.invalidItem?.mediaId);
    const durationError =
        invalidMedia && t('playlists.duration.invalidItem', {name: invalidMedia.name, ...getItemDurationRange(invalidMedia)});
    const invalidReason = errors.name ?? errors.items ?? durationError;
    const {saveDraft, resolveConflicts, isSaving} = useSaveDraft({
        editor,
        playlistId: playlist?.id,
        onSaved,
        onInterrupted: () => listRef.current?.scrollToStart(),
    });
    const permission = {action: 'playlists.update', records: playlist ? [playlist] : []};
    const isReadOnly = !useIsPermitted(permission);
    // A user who is limited to groups may assign a playlist that they cannot edit.
    const hasSaveButton = !isReadOnly || draft.isAssignmentChanged || draft.areGroupsChanged;
    const title = isReadOnly ? draft.name : t('playlists.editor.title');
    const isEmpty = draft.items.length === 0;
    const isAddInline = draft.items.length <= MAX_ITEM_COUNT_FOR_INLINE_ADD;

    const addAction = {
        variant: 'subtle',
        icon: faPlus,
        label: t('playlists.editor.addItems'),
        onPress: async () => (await addItems()) > 0 && !isEmpty && listRef.current?.scrollToEndAfterLayout(),
        testID: 'playlist-add-items',
    };

    function openMenu() {
        const setDurationsAction = {
            value: 'setImageDurations',
            icon: faStopwatch,
            label: t('playlists.duration.setAll'),
            ...(!hasImages() && {disabled: true, description: t('playlists.duration.noImages')}),
            permission,
            onChoose: setImageDurations,
        };

        return openPlaylistMenu({playlist, isDirty: draft.isDirty, extraActions: [setDurationsAction]});
    }

    const headerActions = (
        <>
            <IconButton
                icon={faPlay}
                size={18}
                label={t('playlists.preview.title')}
                disabled={isEmpty}
                onPress={() => showOverlay(PlaylistPreview, {title: draft.content.name, items: draft.items})}
                testID="playlist-preview"
            />
            <IconButton
                icon={faEllipsisVertical}
                size={18}
                label={t('playlists.actions.more', {name: draft.name})}
                onPress={openMenu}
                testID="playlist-menu"
            />
        </>
    );

    const pageFooter = (
        <>
            {invalidReason && (
                <Text variant="caption" color="textSecondary" align="center" testID="playlist-invalid-reason">
                    {invalidReason}
                </Text>
            )}
            {/* Not in the list's header, where it would move the stepper that is being pressed. */}
            {playlist && draft.changes.items && !invalidReason && (
                <SyncWarning playlistId={playlist.id} durationSec={draft.totalDurationSec} />
            )}
            <Row wrap gap="sm" align="stretch">
                {!isAddInline && !isReadOnly && (
                    <Button fill {...addAction} label={t('playlists.editor.addItemsShort')} disabled={isSaving} />
                )}
                <Button
                    fill
                    isWrite
                    label={t('common.save')}
                    disabled={Boolean(invalidReason)}
                    busy={isSaving}
                    onPress={saveDraft}
                    testID="playlist-save"
                />
            </Row>
        </>
    );

    const listHeader = (
        <>
            <LoadErrorNotice />
            <DraftNotices
                playlistId={playlist?.id}
                hasConflict={draft.conflicts.length > 0 && !isSaving}
                isDeleted={!isNew && !playlist}
                deletedItemCount={draft.deletedItemCount}
                onResolveConflict={resolveConflicts}
            />
            <PlaylistFields
                draft={draft}
                playlistId={playlist?.id}
                isNew={isNew}
                isCreating={isSaving && !playlist}
                permission={permission}
                nameError={errors.name}
                onChangeName={(name) => editor.applyEdits({name})}
                onChangeSchedule={changeSchedule}
                onAssign={assignScreens}
            />
        </>
    );

    const listFooter = isEmpty ? (
        <EmptyState
            icon={faImages}
            title={t('playlists.editor.empty.title')}
            message={t('playlists.editor.empty.message')}
            action={!isReadOnly && {...addAction, variant: 'primary'}}
        />
    ) : (
        isAddInline && !isReadOnly && <Button {...addAction} />
    );

    return (
        <Page
            title={isNew ? t('playlists.new') : title}
            onBack={onBack}
            actions={headerActions}
            footer={hasSaveButton ? pageFooter : <DenialNotice permission={permission} />}
            scrollable={false}
            testID="playlist-editor">
            <Layer isCovered={isSaving}>
                <PlaylistItemList
                    ref={listRef}
                    editor={editor}
                    items={draft.items}
                    isReadOnly={isReadOnly}
                    header={listHeader}
                    footer={listFooter}
                />
            </Layer>
        </Page>
    );
}

/** Shown in place of the editor while the playlist is not loaded, and after it was deleted. */
export function MissingPlaylistScreen(pageProps) {
    const {t} = useTranslation();

    return (
        <MissingRecordPage
            {...pageProps}
            pageTitle={t('playlists.editor.deleted.pageTitle')}
            title={t('playlists.editor.deleted.title')}
            message={t('playlists.editor.deleted.message')}
            skeleton="rows"
            testID="playlist-missing"
        />
    );
}
