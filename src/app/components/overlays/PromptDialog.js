import {nameSchema} from '@vitrina/contract';
import {useMemo} from 'react';
import {z} from 'zod';
import {useForm} from 'app/hooks/useForm';
import {useTranslation} from 'app/i18n';
import {TextField} from '../controls/TextField';
import {Dialog} from './Dialog';

/**
 * One validated text field, whose testID is `dialog-input`.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} [props.label] Defaults to "Name".
 * @param {string} [props.initialValue]
 * @param {object} [props.schema] A zod schema for the text. Defaults to `nameSchema`.
 * @param {string} [props.invalidMessage] Replaces the schema's translated message.
 * @param {(text: string) => ?string} [props.getWarning] Returns a message about the text that does not block the submit.
 * @param {string} [props.confirmLabel] Defaults to "Save".
 * @param {(value: *) => Promise} [props.onSubmit] A write. When it rejects, the dialog stays open with its text and shows the error.
 * @param {object} [props.inputProps] Further TextField props.
 * @param {?Permission} [props.permission] That of the confirm button.
 */
export function PromptDialog({
    title,
    message,
    label,
    initialValue = '',
    schema = nameSchema,
    invalidMessage,
    getWarning,
    confirmLabel,
    onSubmit,
    inputProps,
    permission,
    onClose,
}) {
    const {t} = useTranslation();
    const form = useForm({
        schema: useMemo(() => z.object({value: schema}), [schema]),
        initialValues: {value: initialValue},
        onSubmit: async ({value}) => {
            await onSubmit?.(value);
            onClose(value);
        },
    });
    const confirmAction = {
        label: confirmLabel ?? t('common.save'),
        onPress: form.submit,
        busy: form.isSubmitting,
        isWrite: Boolean(onSubmit),
        permission,
    };

    return (
        <Dialog title={title} message={message} isDirty={form.isDirty} confirmAction={confirmAction}>
            <TextField
                autoFocus
                selectTextOnFocus
                enterKeyHint="done"
                submitBehavior="submit"
                {...inputProps}
                {...form.getFieldProps('value')}
                label={label ?? t('common.name')}
                error={form.errors.value ? (invalidMessage ?? form.errors.value) : form.formError}
                warning={form.isSubmitting ? null : getWarning?.(form.values.value)}
                onSubmitEditing={form.submit}
                testID="dialog-input"
            />
        </Dialog>
    );
}
