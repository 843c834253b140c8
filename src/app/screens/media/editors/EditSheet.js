import {faCropSimple} from '@fortawesome/free-solid-svg-icons/faCropSimple';
import {faScissors} from '@fortawesome/free-solid-svg-icons/faScissors';
import {getMediaType, getUneditedFile, hasEdits, mergeEdits, NO_EDITS} from '@vitrina/contract';
import isEqual from 'fast-deep-equal/es6';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {Button, Notice, Row, Sheet} from 'app/components';
import {useOverlays, useUndoAction, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useActions, useRecordGetter} from 'app/store';
import {CropEditor} from './CropEditor';
import {TrimEditor} from './TrimEditor';

/**
 * @typedef {object} EditorProps
 * @property {object} media The item as it was when the draft began.
 * @property {import('@vitrina/contract').MediaEdits} edits The draft.
 * @property {(changes: object) => void} onChange
 */

const EDITORS = [
    {name: 'crop', icon: faCropSimple, Editor: CropEditor},
    {name: 'trim', icon: faScissors, Editor: TrimEditor},
];

function findEditor(media) {
    return media?.status === 'ready' ? EDITORS.find(({name}) => getMediaType(media).fileEdits.includes(name)) : undefined;
}

/** A new `key` resets the editor's own state. */
function createDraft(media, previousDraft, overrides) {
    return {media, edits: media.edits ?? NO_EDITS, key: (previousDraft?.key ?? 0) + 1, ...overrides};
}

function EditSheet({initialMedia, onClose}) {
    const {t} = useTranslation();
    const {showToast} = useOverlays();
    const {editMedia} = useActions();
    const getRecord = useRecordGetter();
    const createUndoAction = useUndoAction();
    const [draft, setDraft] = useState(() => createDraft(initialMedia));
    const [activityId] = useState(() => createUuid());
    const {media} = draft;
    const {name, Editor} = findEditor(media);
    const storedEdits = media.edits ?? NO_EDITS;
    const edits = mergeEdits(draft.edits, {}, getUneditedFile(media).durationSec);
    const isDirty = !isEqual(edits, storedEdits);

    function handleSaved() {
        showToast({
            message: t(`mediaEditing.${name}.saved`),
            action: createUndoAction(activityId),
        });
        onClose();
    }

    function handleError(error) {
        const currentMedia = getRecord('media', media.id);

        if (error.code !== 'edit_conflict' || !findEditor(currentMedia)) {
            throw error;
        }

        setDraft(createDraft(currentMedia, draft, {hasConflict: true}));
    }

    const [saveEdits, isSaving] = useWriteAction(() =>
        editMedia(media.id, {...edits, baseRevision: media.revision}, activityId).then(handleSaved, handleError),
    );

    const footer = (
        <Row wrap gap="sm">
            <Button
                fill
                variant="subtle"
                label={t('mediaEditing.reset')}
                disabled={!hasEdits(edits)}
                onPress={() => setDraft(createDraft(media, draft, {edits: NO_EDITS}))}
                testID="edit-reset"
            />
            <Button
                fill
                isWrite
                label={t('common.save')}
                busy={isSaving}
                onPress={isDirty ? () => saveEdits() : () => onClose()}
                testID="edit-save"
            />
        </Row>
    );

    return (
        <Sheet
            title={t(`mediaEditing.${name}.action`)}
            subtitle={t('mediaEditing.hint')}
            isDirty={isDirty}
            footer={footer}
            testID="edit-sheet">
            {draft.hasConflict && <Notice tone="error" message={t('mediaEditing.conflict')} testID="edit-conflict" />}
            <Editor
                key={draft.key}
                media={media}
                edits={draft.edits}
                onChange={(changes) => setDraft((state) => ({...state, edits: {...state.edits, ...changes}}))}
            />
        </Sheet>
    );
}

/** Returns `{icon, label, onPress}` for the editor of `media`, or undefined when it has none or is not ready. */
export function useEditAction(media) {
    const {t} = useTranslation();
    const {showOverlay} = useOverlays();
    const editor = findEditor(media);

    return (
        editor && {
            icon: editor.icon,
            label: t(`mediaEditing.${editor.name}.action`),
            onPress: () => showOverlay(EditSheet, {initialMedia: media}),
        }
    );
}
