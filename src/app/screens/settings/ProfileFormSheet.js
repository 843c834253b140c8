import {Button, Notice, Sheet} from 'app/components';
import {useTranslation} from 'app/i18n';

/**
 * A Sheet for a `useForm` result that any user may submit, with its button and its error.
 *
 * @param {{form: object, name: string, submitProps?: object}} props `name` prefixes the test ids, and `submitProps` go to the button.
 */
export function ProfileFormSheet({form, name, submitProps, children, ...sheetProps}) {
    const {t} = useTranslation();

    return (
        <Sheet
            isDirty={form.isDirty}
            footer={
                <Button
                    isWrite
                    label={t('common.save')}
                    busy={form.isSubmitting}
                    onPress={form.submit}
                    permission={null}
                    testID={`${name}-submit`}
                    {...submitProps}
                />
            }
            testID={`${name}-sheet`}
            {...sheetProps}>
            {children}
            {form.formError && <Notice tone="error" message={form.formError} testID={`${name}-error`} />}
        </Sheet>
    );
}
