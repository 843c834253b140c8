import {faCircleXmark} from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useTranslation} from 'app/i18n';
import {TextField} from './TextField';

/**
 * Also takes TextInput's props. The clear button's testID is `<testID>-clear`.
 *
 * @param {{value: string, onChangeText: (text: string) => void, placeholder: string}} props `placeholder` is also the label.
 */
export function SearchField({value, onChangeText, placeholder, testID = 'search', ...inputProps}) {
    const {t} = useTranslation();
    const clearAction = {icon: faCircleXmark, label: t('common.clearSearch'), onPress: () => onChangeText(''), testID: `${testID}-clear`};

    return (
        <TextField
            role="searchbox"
            aria-label={placeholder}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="search"
            {...inputProps}
            value={value}
            onChangeText={onChangeText}
            placeholder={placeholder}
            insetIcon={faMagnifyingGlass}
            action={value ? clearAction : undefined}
            testID={testID}
        />
    );
}
