import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {MissingRecordPage} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {requirePermission} from 'app/navigation/requirePermission';
import {SignConflictSheet} from 'app/screens/signs/SignConflictSheet';
import {SignEditorScreen} from 'app/screens/signs/SignEditorScreen';
import {useSignForm} from 'app/screens/signs/useSignForm';
import {useActions, useCollectionStatus, useRecord, useRecordsGetter, useRefresh} from 'app/store';
import {findCopyName} from 'core/playlists/playlistNames';
import {useUnsavedChangesGuard} from '../useUnsavedChangesGuard';

function WriteSignRoute({navigation, route}) {
    const {folderId, photoMediaId, sourceMediaId} = route.params ?? {};
    const {t} = useTranslation();
    const {createSign} = useActions();
    const getRecords = useRecordsGetter();
    const [idempotencyKey] = useState(createUuid);
    const sourceMedia = useRecord('media', sourceMediaId);
    const initialSign = sourceMedia?.sign ?? (photoMediaId ? {template: 'caption', photoMediaId} : {});
    const form = useSignForm({initialSign, onSubmit: saveSign});
    const leaveWithoutPrompt = useUnsavedChangesGuard(form.isDirty);

    async function saveSign({local}) {
        // The default name is the headline, which would not distinguish the copy from its source.
        const hasSourceHeadline = local.headline === sourceMedia?.sign?.headline;
        const name = hasSourceHeadline ? findCopyName(getRecords('media').records, sourceMedia.name, t('playlists.copyLabel')) : undefined;
        const media = await createSign({sign: local, name, folderId}, idempotencyKey);

        if (navigation.isFocused()) {
            leaveWithoutPrompt(() => navigation.replace('MediaDetail', {mediaId: media.id}));
        }
    }

    return <SignEditorScreen isNew form={form} onBack={navigation.goBack} />;
}

function EditSignRoute({navigation, route}) {
    const {mediaId} = route.params;
    const {t} = useTranslation();
    const {showOverlay, showToast} = useOverlays();
    const {updateSign} = useActions();
    const sign = useRecord('media', mediaId)?.sign;
    const loadState = {...useCollectionStatus('media'), ...useRefresh(['media'])};
    const form = useSignForm({initialSign: sign, onSubmit: saveSign});
    const leaveWithoutPrompt = useUnsavedChangesGuard(form.isDirty);

    async function saveSign(signs) {
        const chooseSide = (conflicts) => showOverlay(SignConflictSheet, {conflicts});

        if (form.isDirty) {
            if (!(await updateSign(mediaId, {...signs, chooseSide}))) {
                return;
            }

            showToast({message: t('signs.saved')});
        }

        if (navigation.isFocused()) {
            leaveWithoutPrompt(navigation.goBack);
        }
    }

    // Typed text stays on the page also when the sign is deleted elsewhere.
    return sign || form.isDirty ? (
        <SignEditorScreen form={form} onBack={navigation.goBack} />
    ) : (
        <MissingRecordPage
            pageTitle={t('signs.edit')}
            title={t('mediaDetail.detail.deleted.title')}
            message={t('mediaDetail.detail.deleted.message')}
            loadState={loadState}
            onBack={navigation.goBack}
            onClose={navigation.goBack}
            testID="sign-missing"
        />
    );
}

export const signRoutes = [
    {name: 'WriteSign', path: 'write-sign', component: requirePermission('media.create', WriteSignRoute)},
    {name: 'EditSign', path: 'media/:mediaId/sign', component: requirePermission('media.update', EditSignRoute)},
];
