import {addCalendarDays, getZonedTime, isDarkWhenClosed} from '@vitrina/contract';
import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {Chip, ChipGroup, DateTimeRow, RowGroup, SegmentedControl, SwitchRow} from 'app/components';
import {useNow} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useAdapters} from 'app/providers/ServicesProvider';
import {ScreenPicker} from 'app/screens/screenManagement/useScreenPicker';
import {useDerivedValue} from 'app/store';
import {SPACING} from 'app/theme';
import {OVERRIDE_DURATIONS} from 'core/screens/contentOverrides';

// The rest of the window stays free for the list of screens.
const MAX_OPTIONS_HEIGHT_RATIO = 0.4;

const collectDarkScreenIds = (screens) => new Set(screens.filter(isDarkWhenClosed).map(({id}) => id));

function OverrideFields({options, screenIds, onChange}) {
    const {t} = useTranslation();
    const maxHeight = useWindowDimensions().height * MAX_OPTIONS_HEIGHT_RATIO;
    const today = getZonedTime(useNow(), useAdapters().deviceInfo.getTimeZone()).date;
    const darkScreenIds = useDerivedValue('screens', collectDarkScreenIds);
    const hasDarkScreen = screenIds.some((id) => darkScreenIds.has(id));
    const endDate = options.endDate ?? addCalendarDays(today, 1);

    return (
        <ScrollView alwaysBounceVertical={false} style={{maxHeight}} contentContainerStyle={styles.fields}>
            <SegmentedControl
                label={t('uploads.show.mode')}
                options={['replace', 'append'].map((value) => ({value, label: t(`uploads.show.modes.${value}`)}))}
                value={options.mode}
                onChange={(mode) => onChange({mode})}
                testID="show-mode"
            />
            <ChipGroup label={t('uploads.show.duration')} style={styles.chips}>
                {OVERRIDE_DURATIONS.map((duration) => (
                    <Chip
                        key={duration}
                        label={t(`uploads.show.durations.${duration}`)}
                        selected={duration === options.duration}
                        onPress={() => onChange({duration, endDate})}
                        testID={`duration-${duration}`}
                    />
                ))}
            </ChipGroup>
            {(options.duration === 'date' || hasDarkScreen) && (
                <RowGroup>
                    {options.duration === 'date' && (
                        <DateTimeRow
                            mode="date"
                            label={t('uploads.show.lastDay')}
                            value={endDate}
                            onChange={(date) => onChange({duration: 'date', endDate: date < today ? today : date})}
                            testID="show-end-date"
                        />
                    )}
                    {hasDarkScreen && (
                        <SwitchRow
                            label={t('uploads.show.whenClosed')}
                            checked={Boolean(options.showWhenClosed)}
                            onChange={(showWhenClosed) => onChange({showWhenClosed})}
                            testID="show-when-closed"
                        />
                    )}
                </RowGroup>
            )}
        </ScrollView>
    );
}

/**
 * Closes with `{screenIds, edits}`, where `edits` are the OverrideOptions that the operator touched. An option that `initialOptions` lacks
 * starts with no choice. Also takes MultiOptionPicker's props.
 */
export function ShowOnScreenSheet({initialOptions, onClose, ...pickerProps}) {
    const {t} = useTranslation();
    const [edits, setEdits] = useState({});

    return (
        <ScreenPicker
            {...pickerProps}
            isWrite
            title={t('uploads.show.title')}
            renderFooter={(screenIds) => (
                <OverrideFields
                    options={{...initialOptions, ...edits}}
                    screenIds={screenIds}
                    onChange={(changes) => setEdits({...edits, ...changes})}
                />
            )}
            onClose={(screenIds) => onClose({screenIds, edits})}
        />
    );
}

const styles = StyleSheet.create({fields: {gap: SPACING.xs}, chips: {marginVertical: 0}});
