import {deletionRequestSchema} from '@vitrina/contract';
import {PasswordField, Stack, Text} from 'app/components';
import {useForm} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {ProfileFormSheet} from './ProfileFormSheet';

const CONSEQUENCES_BY_SUBJECT = {user: ['profile', 'uploads', 'content'], account: ['screens', 'content', 'users']};

/** @param {{subject: 'user' | 'account', onSubmit: (subject: string, request: {password: string}) => Promise}} props */
export function DeletionSheet({subject, onSubmit}) {
    const {t} = useTranslation();
    const form = useForm({
        schema: deletionRequestSchema,
        initialValues: {password: ''},
        fieldByErrorCode: {password_incorrect: 'password'},
        onSubmit: (request) => onSubmit(subject, request),
    });

    return (
        <ProfileFormSheet
            form={form}
            name="deletion"
            title={t(`deletion.${subject}.title`)}
            subtitle={t('deletion.irreversible')}
            isDirty={false}
            submitProps={{
                permission: subject === 'account' ? 'account.delete' : 'me.delete',
                variant: 'destructive',
                label: t(`deletion.${subject}.submit`),
            }}>
            <Stack gap="sm">
                {CONSEQUENCES_BY_SUBJECT[subject].map((name) => (
                    <Text key={name}>{t(`deletion.${subject}.consequences.${name}`)}</Text>
                ))}
            </Stack>
            <PasswordField
                {...form.getFieldProps('password')}
                label={t('settings.password.current')}
                enterKeyHint="done"
                testID="deletion-password"
            />
        </ProfileFormSheet>
    );
}
