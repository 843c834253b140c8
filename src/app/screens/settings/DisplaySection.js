import {faGlobe} from '@fortawesome/free-solid-svg-icons/faGlobe';
import {LOCALES} from '@vitrina/contract';
import {StyleSheet, View} from 'react-native';
import {Icon, ListRow, RowGroup, SectionHeader, SegmentedControl} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {SPACING} from 'app/theme';
import {APPEARANCES} from 'core/preferences/preferences';

// Each language is named in itself, so that its speakers find it from any other.
const LANGUAGE_NAMES = {en: 'English', ro: 'Română', hu: 'Magyar'};

/** @param {{language: ?string, deviceLanguage: string, appearance: string}} props A null `language` follows the device's. */
export function DisplaySection({language, deviceLanguage, appearance, onChangeLanguage, onChangeAppearance}) {
    const {t} = useTranslation();
    const {pickOption} = useOverlays();

    async function pickLanguage() {
        const pickedLanguage = await pickOption({
            title: t('settings.language.label'),
            selectedValue: language,
            options: [
                {value: null, label: t('settings.language.device'), description: LANGUAGE_NAMES[deviceLanguage]},
                ...LOCALES.map((locale) => ({value: locale, label: LANGUAGE_NAMES[locale]})),
            ],
        });

        if (pickedLanguage !== undefined) {
            onChangeLanguage(pickedLanguage);
        }
    }

    return (
        <>
            <SectionHeader title={t('settings.display')} />
            <RowGroup>
                <ListRow
                    label={t('settings.language.label')}
                    value={LANGUAGE_NAMES[language ?? deviceLanguage]}
                    leading={<Icon icon={faGlobe} />}
                    onPress={pickLanguage}
                    testID="settings-language"
                />
                <View style={styles.appearance}>
                    <SegmentedControl
                        label={t('settings.appearance.label')}
                        options={APPEARANCES.map((value) => ({value, label: t(`settings.appearance.${value}`)}))}
                        value={appearance}
                        onChange={onChangeAppearance}
                        testID="settings-appearance"
                    />
                </View>
            </RowGroup>
        </>
    );
}

const styles = StyleSheet.create({appearance: {padding: SPACING.sm}});
