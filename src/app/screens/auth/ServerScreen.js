import {useEffect, useRef} from 'react';
import {z} from 'zod';
import {Button, ConnectionBanner, Notice, Stack, TextField} from 'app/components';
import {useAndroidBack, useForm, useWriteAction} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {formatServerAddress} from 'core/servers/serverAddress';
import {SERVER_ERROR_CODES} from 'core/servers/verifyServer';
import {AuthLayout} from './AuthLayout';

const MAX_ADDRESS_LENGTH = 2_000;
const addressSchema = z.object({address: z.string().max(MAX_ADDRESS_LENGTH)});
const FIELD_BY_ERROR_CODE = Object.fromEntries(SERVER_ERROR_CODES.map((code) => [code, 'address']));

/**
 * @param {object} props
 * @param {string} props.apiUrl
 * @param {string} props.defaultUrl
 * @param {boolean} props.isLocked True while a session exists, which a change of server ends.
 * @param {boolean} props.isOffline
 * @param {(address: string) => Promise<object>} props.onVerify
 * @param {(server: {apiUrl: string}) => Promise} props.onSelect
 * @param {() => void} props.onBack
 */
export function ServerScreen({apiUrl, defaultUrl, isLocked, isOffline, onVerify, onSelect, onBack}) {
    const {t} = useTranslation();
    const isMountedRef = useRef(false);
    const isDefault = apiUrl === defaultUrl;
    const [selectDefault] = useWriteAction(() => onSelect({apiUrl: defaultUrl}));

    const form = useForm({
        schema: addressSchema,
        initialValues: {address: isDefault ? '' : formatServerAddress(apiUrl)},
        fieldByErrorCode: FIELD_BY_ERROR_CODE,
        async onSubmit({address}) {
            const server = await onVerify(address);

            // Going back cancels a pending verification.
            if (isMountedRef.current) {
                await onSelect(server);
                onBack();
            }
        },
    });

    useEffect(() => {
        isMountedRef.current = true;

        return () => {
            isMountedRef.current = false;
        };
    }, []);
    useAndroidBack(onBack);

    return (
        <AuthLayout
            title={t('auth.server.title')}
            message={t('auth.server.message')}
            banner={isOffline && <ConnectionBanner showsLastUpdated={false} />}
            testID="server">
            <Stack gap="lg">
                <TextField
                    {...form.getFieldProps('address')}
                    label={t('auth.server.address')}
                    placeholder="signs.example.com"
                    inputMode="url"
                    autoCapitalize="none"
                    autoComplete="off"
                    autoCorrect={false}
                    enterKeyHint="go"
                    onSubmitEditing={form.submit}
                    testID="server-address"
                />
                {isLocked && <Notice tone="warning" message={t('auth.server.signOutWarning')} testID="server-sign-out-warning" />}
                {form.formError && <Notice tone="error" message={form.formError} testID="server-error" />}
                <Button isWrite label={t('auth.server.submit')} onPress={form.submit} busy={form.isSubmitting} testID="server-submit" />
                {!isDefault && (
                    <Button
                        variant="subtle"
                        label={t('auth.server.useDefault', {address: formatServerAddress(defaultUrl)})}
                        onPress={selectDefault}
                        disabled={form.isSubmitting}
                        testID="server-default"
                    />
                )}
                <Button variant="link" label={t('auth.reset.back')} onPress={onBack} testID="server-back" />
            </Stack>
        </AuthLayout>
    );
}
