import {invitationRequestSchema} from '@vitrina/contract';
import {useState} from 'react';
import {Button, Notice, Sheet, Text, TextField} from 'app/components';
import {useForm} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {createKeyDeriver} from 'core/actions/createKeyDeriver';
import {AccessFields} from './AccessFields';

const INITIAL_VALUES = {label: '', role: 'editor', groupIds: null};

/** Closes with the created invitation. */
export function InviteSheet({onCreateInvitation, onClose}) {
    const {t} = useTranslation();
    const [deriveKey] = useState(createKeyDeriver);
    const form = useForm({
        schema: invitationRequestSchema,
        initialValues: INITIAL_VALUES,
        onSubmit: async (request) => onClose(await onCreateInvitation(request, deriveKey(request))),
    });

    function setAccess({role, groupIds}) {
        form.setValue('role', role);
        form.setValue('groupIds', groupIds);
    }

    return (
        <Sheet
            title={t('people.invite.action')}
            subtitle={t('people.invite.hint')}
            isDirty={form.isDirty}
            footer={
                <>
                    {(form.formError || form.errors.groupIds) && (
                        <Notice tone="error" message={form.formError || form.errors.groupIds} testID="invite-error" />
                    )}
                    <Button
                        isWrite
                        label={t('people.invite.submit')}
                        busy={form.isSubmitting}
                        onPress={form.submit}
                        testID="invite-submit"
                    />
                </>
            }
            testID="invite-sheet">
            <TextField
                {...form.getFieldProps('label')}
                optional
                label={t('people.invite.label')}
                placeholder={t('people.invite.labelPlaceholder')}
                enterKeyHint="done"
                testID="invite-label"
            />
            <AccessFields access={form.values} onChange={setAccess} />
            <Text variant="caption" color="textSecondary">
                {t('people.invite.ownerHint')}
            </Text>
        </Sheet>
    );
}
