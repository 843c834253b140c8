import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {useIsDisabled} from 'app/hooks/useIsDisabled';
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
    const styles = useFieldStyles();
    const isDisabled = useIsDisabled({disabled, isWrite, permission});

    return (
        <Field {...fieldProps}>
            <Touchable
                aria-label={[fieldProps.label, value, detail].filter(Boolean).join(', ')}
                onPress={onPress}
                disabled={isDisabled}
                isWrite={isWrite}
                permission={permission}
                testID={fieldProps.testID}
                style={[styles.box, styles.padded, fieldProps.error && styles.invalid]}>
                {leading}
                <Row fill wrap gap="xs" justify="space-between">
                    <NameText variant={strong ? 'bodyStrong' : 'body'} color={isDisabled ? 'textDisabled' : 'textPrimary'}>
                        {value}
                    </NameText>
                    {detail ? <Text color="textSecondary">{detail}</Text> : null}
                </Row>
                <Icon icon={faChevronDown} size={13} />
            </Touchable>
        </Field>
    );
}
