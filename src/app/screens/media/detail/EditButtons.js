import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {faCopy} from '@fortawesome/free-solid-svg-icons/faCopy';
import {faFileArrowUp} from '@fortawesome/free-solid-svg-icons/faFileArrowUp';
import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {faFont} from '@fortawesome/free-solid-svg-icons/faFont';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {getMediaType} from '@vitrina/contract';
import {Button, Row} from 'app/components';
import {useErrorToast, useOverlays, useUndoAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useActions} from 'app/store';
import {useFontScale, useIsCompactLayout} from 'app/theme';
import {useEditAction} from '../editors/EditSheet';
import {useMoveMedia} from '../useMoveMedia';

// A common basis aligns the columns, whatever the length of each label.
const BUTTON_BASE_WIDTH = 128;

function EditButton({icon, ...buttonProps}) {
    const isCompactLayout = useIsCompactLayout();
    const fontScale = useFontScale();

    return (
        <Button
            fill
            isWrite
            variant="outline"
            {...buttonProps}
            icon={isCompactLayout ? undefined : icon}
            style={{flexBasis: BUTTON_BASE_WIDTH * fontScale}}
        />
    );
}

export function EditButtons({media, onDuplicateSign, onAddText, onReplace}) {
    const {t} = useTranslation();
    const {prompt, showActionSheet, showToast} = useOverlays();
    const {rotateMedia, updateMedia} = useActions();
    const showErrorToast = useErrorToast();
    const createUndoAction = useUndoAction();
    const [moveItems, isMoving] = useMoveMedia();
    const editAction = useEditAction(media);

    function promptRename() {
        return prompt({title: t('common.rename'), initialValue: media.name, onSubmit: (name) => updateMedia(media.id, {name})});
    }

    async function promptRotation() {
        const degrees = await showActionSheet({
            title: t('mediaDetail.rotate.action'),
            subtitle: t('mediaDetail.rotate.hint'),
            actions: [
                {value: 90, icon: faRotateRight, label: t('mediaDetail.rotate.right'), isWrite: true},
                {value: 270, icon: faRotateLeft, label: t('mediaDetail.rotate.left'), isWrite: true},
                {value: 180, icon: faArrowsRotate, label: t('mediaDetail.rotate.halfTurn'), isWrite: true},
            ],
        });

        if (degrees) {
            const activityId = await rotateMedia(media.id, degrees);

            showToast({message: t('mediaDetail.rotate.done'), action: createUndoAction(activityId)});
        }
    }

    return (
        <Row wrap align="stretch">
            <EditButton icon={faPen} label={t('common.rename')} onPress={promptRename} testID="media-rename" />
            <EditButton
                icon={faFolderOpen}
                label={t('mediaActions.move.action')}
                busy={isMoving}
                onPress={() => moveItems([media.id])}
                permission="media.move"
                testID="media-move"
            />
            {media.sign && (
                <EditButton
                    icon={faCopy}
                    label={t('playlists.actions.duplicate')}
                    onPress={onDuplicateSign}
                    permission="media.create"
                    testID="media-duplicate"
                />
            )}
            {editAction && <EditButton {...editAction} testID="media-edit" />}
            {getMediaType(media).isRotatable && media.status === 'ready' && (
                <EditButton
                    icon={faRotateRight}
                    label={t('mediaDetail.rotate.action')}
                    onPress={() => promptRotation().catch(showErrorToast)}
                    testID="media-rotate"
                />
            )}
            {getMediaType(media).isFile && (
                <EditButton icon={faFileArrowUp} label={t('mediaDetail.detail.replace')} onPress={onReplace} testID="media-replace" />
            )}
            {media.type === 'image' && media.status === 'ready' && (
                <EditButton
                    icon={faFont}
                    label={t('signs.addText')}
                    onPress={onAddText}
                    permission="media.create"
                    testID="media-add-text"
                />
            )}
        </Row>
    );
}
