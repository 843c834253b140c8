import isEqual from 'fast-deep-equal/es6';
import {View} from 'react-native';
import {Chip, ChipGroup, Field, Text, Touchable} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {createUseStyles, RADII, SIZES} from 'app/theme';
import {DAY_PRESETS, ISO_WEEKDAYS, toggleWeekday} from 'core/schedule/weeklySchedule';

export function WeekdayField({days, error, onChange}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const {formatWeekday} = useFormatters();

    return (
        <Field label={t('schedule.editor.days')} error={error} testID="schedule-days">
            <ChipGroup label={t('schedule.editor.presets')}>
                {Object.entries(DAY_PRESETS).map(([name, presetDays]) => (
                    <Chip
                        key={name}
                        label={t(`schedule.presets.${name}`)}
                        selected={isEqual(days, presetDays)}
                        onPress={() => onChange(presetDays)}
                        testID={`schedule-preset-${name}`}
                    />
                ))}
            </ChipGroup>
            <View role="group" aria-label={t('schedule.editor.days')} style={styles.days}>
                {ISO_WEEKDAYS.map((day) => (
                    <Touchable
                        key={day}
                        role="checkbox"
                        aria-checked={days.includes(day)}
                        aria-label={formatWeekday(day, 'wide')}
                        onPress={() => onChange(toggleWeekday(days, day))}
                        testID={`schedule-day-${day}`}
                        style={styles.target}>
                        <View style={[styles.day, days.includes(day) && styles.selected]}>
                            <Text
                                variant="captionStrong"
                                color={days.includes(day) ? 'onAccent' : 'textSecondary'}
                                maxFontSizeMultiplier={1.2}>
                                {formatWeekday(day)}
                            </Text>
                        </View>
                    </Touchable>
                ))}
            </View>
        </Field>
    );
}

const useStyles = createUseStyles((colors) => ({
    // On a narrow phone the row extends into the sheet's padding, so that each day keeps a full touch target.
    days: {flexDirection: 'row', alignSelf: 'center', width: '101%', minWidth: ISO_WEEKDAYS.length * SIZES.touchTarget},
    target: {flex: 1, height: SIZES.control, padding: 2},
    day: {flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control, backgroundColor: colors.surfaceInset},
    selected: {backgroundColor: colors.accent},
}));
