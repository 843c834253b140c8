import {useAnnouncement} from 'app/hooks/useAnnouncement';
import {useTranslation} from 'app/i18n';
import {createUseStyles, RADII, SIZES, SPACING, TYPOGRAPHY} from 'app/theme';
import {Stack} from '../basics/Stack';
import {Text} from '../basics/Text';

/**
 * A label above any control, with the first of its error, warning and hint below. A warning does not block a submit.
 *
 * @param {{label?: string, optional?: boolean, error?: ?string, warning?: ?string, hint?: string, testID?: string}} props
 *     The messages' testIDs are `<testID>-error` and `<testID>-warning`.
 */
export function Field({label, optional, error, warning, hint, style, testID, children}) {
    const {t} = useTranslation();

    useAnnouncement(error || warning);

    return (
        <Stack gap="sm" style={style}>
            {label ? (
                <Text variant="bodyStrong">
                    {label}
                    {optional && <Text color="textSecondary">{` ${t('common.optional')}`}</Text>}
                </Text>
            ) : null}
            {children}
            {error ? (
                <Text variant="caption" color="error" role="alert" testID={testID && `${testID}-error`}>
                    {error}
                </Text>
            ) : null}
            {warning && !error ? (
                <Text variant="caption" color="warningText" role="status" testID={testID && `${testID}-warning`}>
                    {warning}
                </Text>
            ) : null}
            {hint && !error && !warning ? (
                <Text variant="caption" color="textSecondary">
                    {hint}
                </Text>
            ) : null}
        </Stack>
    );
}

export const useFieldStyles = createUseStyles((colors) => ({
    box: {
        minHeight: SIZES.control,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: RADII.control,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    padded: {paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, gap: SPACING.md},
    inset: {paddingLeft: SPACING.md, borderColor: colors.surfaceInset, backgroundColor: colors.surfaceInset},
    focused: {borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}`},
    invalid: {borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}`},
    // No lineHeight: iOS misplaces single-line input text that has one. The box shows the focus in place of an outline.
    input: {
        flex: 1,
        minWidth: 0,
        alignSelf: 'stretch',
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
        fontFamily: TYPOGRAPHY.body.fontFamily,
        fontSize: TYPOGRAPHY.body.fontSize,
        color: colors.textPrimary,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    multilineInput: {minHeight: 72, maxHeight: 144, paddingTop: SPACING.md, textAlignVertical: 'top'},
}));
