import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {StyleSheet} from 'react-native';
import {useDisabledColor} from 'app/hooks/useIsDisabled';
import {SPACING} from 'app/theme';
import {Icon} from '../basics/Icon';
import {Row} from '../basics/Stack';
import {NameText} from '../basics/NameText';
import {Text} from '../basics/Text';
import {Field, useFieldStyles} from './Field';
import {Touchable} from './Touchable';

/**
 * A field that shows the current choice and opens a picker. Also takes Field's props.
 *
 * @param {object} props
 * @param {string} props.value
 * @param {boolean} [props.strong] A bold value.
 * @param {string} [props.detail] Secondary text at the end.
 * @param {ReactNode} [props.leading] A small Thumbnail or an Icon.
 * @param {() => void} props.onPress
 */
export function SelectField({value, strong, detail, leading, onPress, disabled, isWrite, permission, ...fieldProps}) {
    const fieldStyles = useFieldStyles();
    const disabledColor = useDisabledColor({disabled, isWrite, permission});

    return (
        <Field {...fieldProps}>
            <Touchable
                aria-label={[fieldProps.label, value, detail].filter(Boolean).join(', ')}
                onPress={onPress}
                disabled={disabled}
                isWrite={isWrite}
                permission={permission}
                testID={fieldProps.testID}
                style={[fieldStyles.box, fieldStyles.padded, fieldProps.error && fieldStyles.invalid]}>
                {leading}
                <Row fill wrap gap="xs" justify="space-between" style={styles.texts}>
                    <NameText variant={strong ? 'bodyStrong' : 'body'} color={disabledColor ?? 'textPrimary'}>
                        {value}
                    </NameText>
                    {detail ? <Text color="textSecondary">{detail}</Text> : null}
                </Row>
                <Icon icon={faChevronDown} size={13} />
            </Touchable>
        </Field>
    );
}

const styles = StyleSheet.create({texts: {rowGap: 0, paddingVertical: SPACING.xs}});
