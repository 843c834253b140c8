import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faLayerGroup} from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip, ChipGroup} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {SPACING} from 'app/theme';

const MAX_CHIP_COUNT = 8;

/**
 * One scrolling line of groups, of which several can be selected. With many groups it has the selected ones, after a chip that opens all.
 *
 * @param {{options: object[], selectedIds: string[], onChange: (groupIds: string[]) => void}} props `options` are of `useGroupOptions`.
 */
export function GroupChips({options, selectedIds, onChange}) {
    const {t} = useTranslation();
    const {pickOptions} = useOverlays();
    const hasPicker = options.length > MAX_CHIP_COUNT;
    const chipOptions = hasPicker ? options.filter(({value}) => selectedIds.includes(value)).slice(0, MAX_CHIP_COUNT) : options;

    async function pickGroups() {
        const groupIds = await pickOptions({
            title: t('groups.title'),
            searchPlaceholder: t('groups.search'),
            options,
            selectedValues: selectedIds,
            testID: 'group-picker',
        });

        if (groupIds) {
            onChange(groupIds);
        }
    }

    return (
        options.length > 0 && (
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                style={styles.line}
                contentContainerStyle={styles.content}>
                <ChipGroup label={t('groups.title')} style={styles.chips}>
                    {hasPicker && (
                        <Chip
                            icon={faLayerGroup}
                            label={selectedIds.length > 0 ? `${t('groups.title')} · ${selectedIds.length}` : t('groups.title')}
                            trailingIcon={faChevronDown}
                            onPress={pickGroups}
                            testID="group-chips-all"
                        />
                    )}
                    {chipOptions.map(({value, label}) => (
                        <Chip
                            key={value}
                            role="checkbox"
                            icon={hasPicker ? undefined : faLayerGroup}
                            label={label}
                            selected={selectedIds.includes(value)}
                            onPress={() =>
                                onChange(selectedIds.includes(value) ? selectedIds.filter((id) => id !== value) : [...selectedIds, value])
                            }
                            style={styles.chip}
                            testID={`group-chip-${value}`}
                        />
                    ))}
                </ChipGroup>
            </ScrollView>
        )
    );
}

const styles = StyleSheet.create({
    line: {flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs},
    content: {paddingHorizontal: SPACING.lg},
    chips: {flexWrap: 'nowrap', marginVertical: 0},
    chip: {maxWidth: 220},
});
