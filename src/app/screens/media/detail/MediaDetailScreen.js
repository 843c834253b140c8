import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {getMediaType, resolveLinkedFile} from '@vitrina/contract';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Deferred, DenialNotice, IconButton, MissingRecordPage, Page, Row} from 'app/components';
import {useIsPermitted, WritePermissionContext} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {RADII} from 'app/theme';
import {useAddToPlaylist} from 'app/screens/playlists/picker/useAddToPlaylist';
import {UploadQueueCard} from '../../uploads/UploadQueueCard';
import {useShowOnScreen} from '../../uploads/useShowOnScreen';
import {useReplaceFile} from '../../uploads/useUploadSheet';
import {CropRows} from '../cropSettings/CropControls';
import {MediaThumbnail} from '../MediaThumbnail';
import {getTypeView} from '../types';
import {useDeleteMedia} from '../useDeleteMedia';
import {EditButtons} from './EditButtons';
import {FileStateNotice} from './FileStateNotice';
import {MediaProperties} from './MediaProperties';
import {ShowingStatus, UsageSection, useUsingPlaylistIds} from './MediaUsage';

/** A document and an item that is no file are usually shown whole, so they have these settings only once one of them is set. */
function hasCropSettings(media) {
    const {isFile, isCropAllowedByDefault} = getMediaType(resolveLinkedFile(media));

    return (
        media.status === 'ready' &&
        ((isFile && isCropAllowedByDefault) || media.cropAllowed !== isCropAllowedByDefault || Boolean(media.focalPoint))
    );
}

function DetailContent({media, onEditSign, onDuplicateSign, onAddText, ...usageProps}) {
    const playlistIds = useUsingPlaylistIds(media.id);
    const replaceFile = useReplaceFile();
    const handleReplace = () => replaceFile(media);
    const status = media.status === 'ready' && <ShowingStatus mediaId={media.id} playlistIds={playlistIds} />;
    const placeholder = <MediaThumbnail media={media} size="fill" style={styles.placeholder} testID="media-preview" />;
    const {Preview} = getTypeView(media);

    return (
        <>
            {Preview ? (
                <Preview media={media} placeholder={placeholder} onEditSign={onEditSign}>
                    {status}
                </Preview>
            ) : (
                placeholder
            )}
            {getMediaType(media).isFile && (
                <>
                    <UploadQueueCard mediaId={media.id} />
                    <FileStateNotice media={media} onReplace={handleReplace} />
                </>
            )}
            <EditButtons
                media={media}
                onDuplicateSign={() => onDuplicateSign(media)}
                onAddText={() => onAddText(media)}
                onReplace={handleReplace}
            />
            {hasCropSettings(media) && <CropRows media={media} />}
            <MediaProperties media={media} />
            <Deferred>
                <UsageSection {...usageProps} playlistIds={playlistIds} />
            </Deferred>
        </>
    );
}

function DetailFooter({media: {id: mediaId, status}}) {
    const {t} = useTranslation();
    const addToPlaylist = useAddToPlaylist();
    const showOnScreen = useShowOnScreen();

    return (
        <Row wrap gap="sm">
            <Button
                fill
                isWrite
                variant="subtle"
                label={t('media.addToPlaylist')}
                disabled={status !== 'ready'}
                onPress={() => addToPlaylist([mediaId])}
                testID="media-add-to-playlist"
            />
            <Button fill isWrite label={t('media.showOnScreen')} onPress={() => showOnScreen(mediaId)} testID="media-show-on-screen" />
        </Row>
    );
}

/** `media` is undefined while it loads and once it has been deleted. `onDeleted` follows only a deletion made on this page. */
export function MediaDetailScreen({media: storedMedia, loadState, onBack, onClose, onDeleted, ...usageProps}) {
    const {t} = useTranslation();
    const canUseMedia = useIsPermitted('screens.update');
    const [deleteItems, isDeleting] = useDeleteMedia();
    // Keeps the page's content during the transition that follows its own deletion.
    const [closingMedia, setClosingMedia] = useState(null);
    const media = storedMedia ?? closingMedia;

    async function handleDelete() {
        if (await deleteItems([media.id])) {
            setClosingMedia(media);
            onDeleted();
        }
    }

    if (!media) {
        return (
            <MissingRecordPage
                pageTitle={t('mediaDetail.detail.deleted.pageTitle')}
                title={t('mediaDetail.detail.deleted.title')}
                message={t('mediaDetail.detail.deleted.message')}
                loadState={loadState}
                onBack={onBack}
                onClose={onClose}
                testID="media-missing"
            />
        );
    }

    const editPermission = {action: 'media.update', records: [media]};

    return (
        <Page
            title={media.name}
            onBack={onBack}
            loadState={{...loadState, hasData: true}}
            actions={
                <IconButton
                    isWrite
                    icon={faTrashCan}
                    size={18}
                    color="error"
                    label={t('common.delete')}
                    busy={isDeleting}
                    onPress={handleDelete}
                    permission={{action: 'media.delete', records: [media]}}
                    testID="media-delete"
                />
            }
            footer={canUseMedia && media.status !== 'failed' && <DetailFooter media={media} />}
            testID="media-detail">
            <DenialNotice permission={editPermission} />
            <WritePermissionContext value={editPermission}>
                <DetailContent {...usageProps} media={media} />
            </WritePermissionContext>
        </Page>
    );
}

const styles = StyleSheet.create({placeholder: {borderRadius: RADII.card}});
