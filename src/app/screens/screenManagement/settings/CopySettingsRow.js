import {useCallback} from 'react';
import {ListRow, RowGroup} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useDerivedValue, useRecordGetter, useRecordsGetter} from 'app/store';
import {pickSettings} from 'core/screens/screenChanges';
import {formatRotation} from '../screenText';
import {ScreenThumbnail} from '../ScreenThumbnail';

/** Puts another screen's settings into `draft`. Renders nothing in an account with one screen. */
export function CopySettingsRow({draft, excludedScreenId}) {
    const {t} = useTranslation();
    const {pickOption, showToast} = useOverlays();
    const getRecord = useRecordGetter();
    const getRecords = useRecordsGetter();
    const hasSeveralScreens = useDerivedValue(
        'screens',
        useCallback((screens) => screens.length > 1, []),
    );

    const getRowProps = ({screen}) => ({
        leading: <ScreenThumbnail screen={screen} size="small" />,
        description: `${formatRotation(screen.rotation)} · ${t([`screenSettings.resizeModes.${screen.resizeMode}`, 'common.unknownValue'])}`,
    });

    async function copySettings() {
        const screens = getRecords('screens').records.filter(({id}) => id !== excludedScreenId);
        const sourceId = await pickOption({
            title: t('screenSettings.copy.title'),
            subtitle: t('screenSettings.copy.hint'),
            searchPlaceholder: t('screens.list.search'),
            options: screens.map((screen) => ({value: screen.id, label: screen.name, screen})),
            getRowProps,
        });
        const source = getRecord('screens', sourceId);

        if (source) {
            Object.entries(pickSettings(source)).forEach(([field, value]) => draft.getFieldProps(field).onChange(value));
            showToast({message: t('screenSettings.copy.done', {name: source.name})});
        }
    }

    return (
        hasSeveralScreens && (
            <RowGroup>
                <ListRow isWrite label={t('screenSettings.copy.title')} onPress={copySettings} testID="copy-settings" />
            </RowGroup>
        )
    );
}
