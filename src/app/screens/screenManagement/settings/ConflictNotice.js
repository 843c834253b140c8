import {Notice} from 'app/components';
import {useTranslation} from 'app/i18n';
import {getFieldLabelKey} from '../screenText';

/** Names the edited settings that were saved elsewhere meanwhile. `draft` is the result of `useSettingsDraft`. */
export function ConflictNotice({draft: {conflictingFields, discardEdit}}) {
    const {t} = useTranslation();
    const names = conflictingFields.map((field) => t(getFieldLabelKey(field))).join(', ');
    const action = {
        label: t('screenSettings.settings.keepTheirs'),
        onPress: () => conflictingFields.forEach((field) => discardEdit(field)),
        testID: 'settings-keep-theirs',
    };

    return (
        conflictingFields.length > 0 && (
            <Notice tone="warning" message={t('screenSettings.settings.conflict', {names})} action={action} testID="settings-conflict" />
        )
    );
}
