import {getSignPaletteName, SIGN_PALETTES, SIGN_TEMPLATES} from '@vitrina/contract';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button, Chip, ChipGroup, Field, Page, Stack, TextField} from 'app/components';
import {useTranslation} from 'app/i18n';
import {SIZES, SPACING, useIsWideLayout} from 'app/theme';
import {createDraftRow} from 'core/signs/signDraft';
import {PalettePicker} from './PalettePicker';
import {PhotoRow} from './PhotoRow';
import {PriceRows} from './PriceRows';
import {SignPreview} from './SignPreview';

// In a lower window, the keyboard and a pinned preview would leave no room for the fields.
const MIN_PINNED_PREVIEW_WINDOW_HEIGHT = 760;
const MAX_PANEL_HEIGHTS = {phone: 124, tablet: 220};

function SignFields({form, isNew}) {
    const {t} = useTranslation();
    const {draft, errors, setValue, updateDraft} = form;
    const isPriceList = draft.template === 'priceList';
    // A field that the template does not draw is kept, and shown only while it is invalid.
    const showsRows = isPriceList || Object.keys(errors).some((fieldId) => fieldId.startsWith('rows'));

    const getFieldProps = (field) => ({
        ref: form.createInputRef(field),
        label: t(`signs.fields.${field}`),
        value: draft[field],
        error: errors[field],
        onChangeText: (text) => setValue(field, text),
        testID: `sign-${field}`,
    });

    function selectTemplate(template) {
        const firstRow = createDraftRow();

        updateDraft(({rows}) => ({template, rows: rows.length > 0 ? rows : [firstRow]}));
    }

    return (
        <Stack gap="lg">
            <Field error={errors.template}>
                <ChipGroup label={t('signs.fields.template')}>
                    {SIGN_TEMPLATES.map((template) => (
                        <Chip
                            key={template}
                            label={t(`signs.templates.${template}`)}
                            selected={template === draft.template}
                            onPress={() => selectTemplate(template)}
                            testID={`sign-template-${template}`}
                        />
                    ))}
                </ChipGroup>
            </Field>
            <TextField
                {...getFieldProps('headline')}
                autoFocus={isNew}
                placeholder={t(`signs.examples.${draft.template}`, {defaultValue: ''})}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.focusInput('body')}
            />
            <TextField {...getFieldProps('body')} optional multiline />
            {(!isPriceList || errors.price) && (
                <TextField {...getFieldProps('price')} optional autoCapitalize="none" autoCorrect={false} enterKeyHint="done" />
            )}
            {showsRows && <PriceRows form={form} />}
            {((isPriceList && draft.rows.some((row) => row.isSoldOut)) || errors.soldOutLabel) && (
                <TextField {...getFieldProps('soldOutLabel')} hint={t('signs.rows.soldOutHint')} enterKeyHint="done" />
            )}
            <PalettePicker selectedName={getSignPaletteName(draft)} error={errors.palette} onSelect={(name) => setValue('palette', name)} />
            <PhotoRow photoMediaId={draft.photoMediaId} onChange={(mediaId) => setValue('photoMediaId', mediaId)} />
        </Stack>
    );
}

/** Keeps `preview` in view beside the scrolling fields. */
function EditorColumns({preview, children}) {
    return (
        <View style={styles.columns}>
            <View style={styles.previewColumn}>{preview}</View>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.fieldColumn}
                contentContainerStyle={styles.fields}
                testID="sign-editor-scroll">
                {children}
            </ScrollView>
        </View>
    );
}

/** @param {{form: object, isNew: boolean, onBack: () => void}} props `form` is the result of useSignForm. */
export function SignEditorScreen({form, isNew, onBack}) {
    const {t} = useTranslation();
    const isWideLayout = useIsWideLayout();
    const {width, height} = useWindowDimensions();
    const hasColumns = isWideLayout && width > height;
    const isPreviewPinned = !hasColumns && height >= MIN_PINNED_PREVIEW_WINDOW_HEIGHT;
    const fields = <SignFields form={form} isNew={isNew} />;

    const preview = (
        <SignPreview
            preview={form.preview}
            aspectRatios={form.aspectRatios}
            palette={SIGN_PALETTES[getSignPaletteName(form.draft)]}
            maxPanelHeight={isWideLayout ? MAX_PANEL_HEIGHTS.tablet : MAX_PANEL_HEIGHTS.phone}
        />
    );

    return (
        <Page
            wide={hasColumns}
            wideFooter={hasColumns}
            scrollable={!hasColumns}
            title={isNew ? t('signs.write') : t('signs.edit')}
            onBack={onBack}
            toolbar={isPreviewPinned && preview}
            footer={
                <View style={hasColumns && styles.saveColumn}>
                    <Button isWrite label={t('common.save')} onPress={form.submitForm} busy={form.isSubmitting} testID="sign-save" />
                </View>
            }
            testID="sign-editor">
            {hasColumns ? (
                <EditorColumns preview={preview}>{fields}</EditorColumns>
            ) : (
                <>
                    {!isPreviewPinned && preview}
                    {fields}
                </>
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    columns: {flex: 1, flexDirection: 'row', width: '100%', maxWidth: SIZES.wideWidth, alignSelf: 'center'},
    previewColumn: {width: '50%', paddingLeft: SPACING.lg},
    fieldColumn: {flex: 1},
    fields: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl},
    saveColumn: {width: '50%', alignSelf: 'flex-end', paddingLeft: SPACING.lg},
});
