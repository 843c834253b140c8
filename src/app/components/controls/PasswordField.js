import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {useState} from 'react';
import {useTranslation} from 'app/i18n';
import {TextField} from './TextField';

/** A TextField whose button, `<testID>-toggle`, shows and hides the password. */
export function PasswordField(fieldProps) {
    const {t} = useTranslation();
    const [isVisible, setIsVisible] = useState(false);

    return (
        <TextField
            autoCapitalize="none"
            autoComplete="current-password"
            autoCorrect={false}
            {...fieldProps}
            secureTextEntry={!isVisible}
            action={{
                icon: isVisible ? faEyeSlash : faEye,
                label: isVisible ? t('auth.hidePassword') : t('auth.showPassword'),
                onPress: () => setIsVisible(!isVisible),
                testID: `${fieldProps.testID}-toggle`,
            }}
        />
    );
}
