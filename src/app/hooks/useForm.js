import {useState} from 'react';
import {getErrorMessage, getFieldErrors, useTranslation} from 'app/i18n';
import {useSingleFlight} from './useSingleFlight';

/**
 * Holds a form's values and validates them with a contract schema. A field's error shows once the field was left with text in it, or after
 * a submit. A failed submit keeps the values.
 *
 * @param {object} options
 * @param {object} options.schema A zod object schema.
 * @param {object} options.initialValues
 * @param {(parsedValues: object) => Promise} options.onSubmit
 * @param {Object<string, string>} [options.fieldByErrorCode] The field beside which an error code of `onSubmit` shows. The text of any
 *     other error is `formError`, for a Notice.
 */
export function useForm({schema, initialValues, onSubmit, fieldByErrorCode = {}}) {
    const {t} = useTranslation();
    const [values, setValues] = useState(initialValues);
    const [touchedFields, setTouchedFields] = useState({});
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const [isSubmitting, setIsSubmitting] = useState(false);
    const [submitError, setSubmitError] = useState(null);

    const parseResult = schema.safeParse(values);
    const submitMessage = submitError && getErrorMessage(t, submitError);
    const submitErrorField = fieldByErrorCode[submitError?.code];
    const errors = {
        ...Object.fromEntries(Object.entries(getFieldErrors(t, parseResult)).filter(([name]) => wasSubmitted || touchedFields[name])),
        ...(submitErrorField && {[submitErrorField]: submitMessage}),
    };

    function setValue(name, value) {
        setValues((currentValues) => ({...currentValues, [name]: value}));
        setSubmitError(null);
    }

    /** Returns the props that bind a TextField to the field `name`. */
    function getFieldProps(name) {
        return {
            value: values[name],
            error: errors[name],
            onChangeText: (text) => setValue(name, text),
            onBlur: () => setTouchedFields((fields) => ({...fields, [name]: values[name] !== ''})),
        };
    }

    const submit = useSingleFlight(async () => {
        setWasSubmitted(true);

        if (!parseResult.success) {
            return;
        }

        setSubmitError(null);
        setIsSubmitting(true);

        try {
            await onSubmit(parseResult.data);
        } catch (error) {
            setSubmitError(error);
        }

        setIsSubmitting(false);
    });

    return {
        values,
        errors,
        formError: submitErrorField ? null : submitMessage,
        isValid: parseResult.success,
        isDirty: Object.keys(values).some((name) => values[name] !== initialValues[name]),
        isSubmitting,
        setValue,
        getFieldProps,
        submit,
    };
}
