import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {IconButton, Row, Stack, Text} from 'app/components';
import {useAnnouncement} from 'app/hooks/useAnnouncement';
import {useTranslation} from 'app/i18n';
import {createUseStyles, RADII, SPACING} from 'app/theme';
import {useDayTexts} from './useDayTexts';

/** The exact values of the selected day. Its buttons reach a bar that is narrower than a finger. */
export function DayDetails({days, selectedIndex, onSelectIndex}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const {dateText, playsText, durationText} = useDayTexts()(days[selectedIndex]);

    const getStepProps = (dayIndex) => ({size: 16, disabled: !days[dayIndex], onPress: () => onSelectIndex(dayIndex)});

    useAnnouncement(`${dateText}, ${playsText}, ${durationText}`);

    return (
        <Row gap="none" style={styles.details}>
            <IconButton
                {...getStepProps(selectedIndex - 1)}
                icon={faChevronLeft}
                label={t('reports.chart.previousDay')}
                testID="chart-previous"
            />
            <Stack accessible fill gap="none" testID="chart-details">
                <Text variant="caption" color="textSecondary" align="center">
                    {dateText}
                </Text>
                <Text variant="bodyStrong" align="center">
                    {playsText}
                </Text>
                <Text variant="caption" color="textSecondary" align="center">
                    {durationText}
                </Text>
            </Stack>
            <IconButton {...getStepProps(selectedIndex + 1)} icon={faChevronRight} label={t('reports.chart.nextDay')} testID="chart-next" />
        </Row>
    );
}

const useStyles = createUseStyles((colors) => ({
    details: {paddingVertical: SPACING.sm, borderRadius: RADII.control, backgroundColor: colors.accentSubtle},
}));
