import {Notice} from 'app/components';
import {useTranslation} from 'app/i18n';

const LABEL_KEYS = {name: 'common.name', soundEnabled: 'screens.fields.sound'};

/** Names the edited settings that were saved elsewhere meanwhile. `draft` is the result of `useSettingsDraft`. */
export function ConflictNotice({draft: {conflictingFields, discardEdit}}) {
    const {t} = useTranslation();
    const names = conflictingFields.map((field) => t(LABEL_KEYS[field] ?? `screens.fields.${field}`)).join(', ');
    const action = {
        label: t('screens.settings.keepTheirs'),
        onPress: () => conflictingFields.forEach((field) => discardEdit(field)),
        testID: 'settings-keep-theirs',
    };

    return (
        conflictingFields.length > 0 && (
            <Notice tone="warning" message={t('screens.settings.conflict', {names})} action={action} testID="settings-conflict" />
        )
    );
}
