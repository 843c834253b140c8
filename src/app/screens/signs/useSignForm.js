import {composeText, listSignTexts, SIGN_LIMITS, signSchema} from '@vitrina/contract';
import isEqual from 'fast-deep-equal';
import {useState} from 'react';
import {useErrorToast, useSingleFlight} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useDerivedValue} from 'app/store';
import {listPreviewAspectRatios} from 'core/signs/previewSizes';
import {convertDraftToSign, createSignDraft, getDraftFieldId} from 'core/signs/signDraft';
import {useSignPreview} from './useSignPreview';

/** Returns `sign` with placeholders for what is still missing, or null when it is invalid in another way. */
function createPreviewSign(t, sign) {
    const placeholderRow = {label: t('signs.rows.label'), price: t('signs.fields.price')};
    const rows = sign.rows?.map((row) => ({...row, label: row.label.trim() || placeholderRow.label})) ?? [placeholderRow];

    return signSchema.safeParse({...sign, headline: sign.headline.trim() || t('signs.preview.headline'), rows}).data ?? null;
}

/** Returns `[path, message]` pairs. A missing text counts only once `wasSubmitted`. */
function listErrors(t, sign, {issues, unsupportedCharacters, wasSubmitted}) {
    const characterErrors = listSignTexts(sign).flatMap(({field, text}) => {
        const characters = [...new Set(unsupportedCharacters)].filter((character) => composeText(text).includes(character));

        return characters.length > 0 ? [[field, t('signs.errors.unsupportedCharacters', {characters: characters.join(' ')})]] : [];
    });
    const describeIssue = ({path, params}) =>
        path.join('.') === 'rows'
            ? t('signs.errors.tooManyRows', {limit: SIGN_LIMITS.rows})
            : t([`errors.validation.${params?.reason}`, 'errors.validation.invalid'], {limit: params?.limit});
    const visibleIssues = issues.filter(({params}) => wasSubmitted || params?.reason !== 'text_required');

    return [...characterErrors, ...visibleIssues.map((issue) => [issue.path.join('.'), describeIssue(issue)])];
}

/**
 * The state of the sign editor. The draft follows `initialSign` until the first edit. Nothing is previewed before it has loaded.
 *
 * @param {{initialSign?: Partial<Sign>, onSubmit: (signs: {base: Sign, local: Sign}) => Promise}} options `base` is the sign that was edited.
 */
export function useSignForm({initialSign, onSubmit}) {
    const {t} = useTranslation();
    const showErrorToast = useErrorToast();
    const [edit, setEdit] = useState(null);
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const [isSubmitting, setIsSubmitting] = useState(false);
    const [refusedCharacters, setRefusedCharacters] = useState([]);
    const [inputByFieldId] = useState(() => new Map());
    const aspectRatios = useDerivedValue('screens', listPreviewAspectRatios);

    const initialEdit = {base: initialSign ?? {}, draft: createSignDraft(initialSign ?? {})};
    const {base, draft} = edit ?? initialEdit;
    const sign = convertDraftToSign(draft);
    const parseResult = signSchema.safeParse(sign);
    const preview = useSignPreview(initialSign || edit ? createPreviewSign(t, sign) : null, aspectRatios);
    const validation = {
        issues: parseResult.error?.issues ?? [],
        unsupportedCharacters: [...preview.unsupportedCharacters, ...refusedCharacters],
        wasSubmitted,
    };
    const errors = Object.fromEntries(listErrors(t, sign, validation).map(([path, message]) => [getDraftFieldId(draft, path), message]));
    const focusInput = (fieldId) => inputByFieldId.get(fieldId)?.focus();

    /** `computeChanges` receives the current draft. */
    function updateDraft(computeChanges) {
        setEdit((currentEdit) => {
            const current = currentEdit ?? initialEdit;

            return {...current, draft: {...current.draft, ...computeChanges(current.draft)}};
        });
    }

    function handleSubmitError(error) {
        const characterIssues = error.details?.issues?.filter((issue) => issue.characters) ?? [];

        if (characterIssues.length > 0) {
            setRefusedCharacters(characterIssues.flatMap((issue) => issue.characters));
            focusInput(getDraftFieldId(draft, characterIssues[0].field.replace('sign.', '')));
        } else {
            showErrorToast(error);
        }
    }

    const submitForm = useSingleFlight(async () => {
        const [firstError] = listErrors(t, sign, {...validation, wasSubmitted: true});

        setWasSubmitted(true);

        if (firstError) {
            focusInput(getDraftFieldId(draft, firstError[0]));

            return;
        }

        setIsSubmitting(true);
        await onSubmit({base, local: parseResult.data}).catch(handleSubmitError);
        setIsSubmitting(false);
    });

    return {
        draft,
        errors,
        preview,
        aspectRatios,
        isDirty: !isEqual(sign, convertDraftToSign(createSignDraft(base))),
        isSubmitting,
        updateDraft,
        setValue: (field, value) => updateDraft(() => ({[field]: value})),
        /** Returns the `ref` of a field's input, which gets the focus when a submit finds it invalid. */
        createInputRef: (fieldId) => (input) => {
            inputByFieldId.set(fieldId, input);
        },
        focusInput,
        submitForm,
    };
}
