import {SwitchRow} from 'app/components';
import {useTranslation} from 'app/i18n';

const SWITCH_VALUES = {background: ['black', 'auto'], transition: ['cut', 'fade']};

/** The switch of a setting with two values. An undefined `value` stands for several screens that differ. */
export function SettingSwitch({field, value, onChange, description}) {
    const {t} = useTranslation();
    const [offValue, onValue] = SWITCH_VALUES[field] ?? [false, true];

    return (
        <SwitchRow
            isWrite
            label={t(`screenSettings.fields.${field}`)}
            description={value === undefined ? t('screens.bulk.mixed') : description}
            checked={value === onValue}
            onChange={(isChecked) => onChange(isChecked ? onValue : offValue)}
            testID={`setting-${field}`}
        />
    );
}
