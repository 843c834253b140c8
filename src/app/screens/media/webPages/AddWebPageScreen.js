import {faGlobe} from '@fortawesome/free-solid-svg-icons/faGlobe';
import {normalizeWebUrl} from '@vitrina/contract';
import {useRef} from 'react';
import {Button, IconTile, Notice, Page, Row, RowGroup, Stack, Text, TextField} from 'app/components';
import {useTranslation} from 'app/i18n';
import {suggestPageName} from 'core/webPages/suggestPageName';
import {ADDRESS_INPUT_PROPS, HideOverlaysRow} from './fields';
import {VideoSiteNotice} from './VideoSiteNotice';

/** @param {{form: object, onBack: () => void}} props `form` is the result of useForm for `url`, `name` and `hideOverlays`. */
export function AddWebPageScreen({form, onBack}) {
    const {t} = useTranslation();
    const nameInputRef = useRef(null);
    const {values, errors, setValue} = form;
    const {url} = normalizeWebUrl(values.url);

    function changeAddress(address) {
        // The name follows the address until the operator types another.
        if (values.name === '' || values.name === suggestPageName(values.url)) {
            setValue('name', suggestPageName(address));
        }

        setValue('url', address);
    }

    return (
        <Page
            title={t('webPages.add.title')}
            onBack={onBack}
            footer={
                <Button
                    isWrite
                    label={t('webPages.add.title')}
                    onPress={form.submit}
                    busy={form.isSubmitting}
                    testID="add-web-page-submit"
                />
            }
            testID="add-web-page">
            <Stack gap="lg">
                <Row>
                    <IconTile icon={faGlobe} />
                    <Text color="textSecondary">{t('webPages.add.introduction')}</Text>
                </Row>
                {form.formError && <Notice tone="error" message={form.formError} testID="add-web-page-error" />}
                <TextField
                    {...ADDRESS_INPUT_PROPS}
                    {...form.getFieldProps('url')}
                    autoFocus
                    label={t('webPages.address.label')}
                    placeholder={t('webPages.address.placeholder')}
                    hint={url && url !== values.url ? t('webPages.address.normalized', {url}) : t('webPages.address.hint')}
                    onChangeText={changeAddress}
                    enterKeyHint="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => nameInputRef.current.focus()}
                    testID="add-web-page-url"
                />
                <VideoSiteNotice address={values.url} />
                <TextField
                    {...form.getFieldProps('name')}
                    ref={nameInputRef}
                    label={t('common.name')}
                    hint={t('webPages.add.nameHint')}
                    // Correcting the address also fills in an empty name.
                    error={url || values.name ? errors.name : undefined}
                    selectTextOnFocus
                    enterKeyHint="done"
                    testID="add-web-page-name"
                />
                <RowGroup>
                    <HideOverlaysRow
                        checked={values.hideOverlays}
                        onChange={(hideOverlays) => setValue('hideOverlays', hideOverlays)}
                        testID="add-web-page-hide-overlays"
                    />
                </RowGroup>
            </Stack>
        </Page>
    );
}
