import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {View} from 'react-native';
import {Card, Icon, ListRow, Stack, Text} from 'app/components';
import {useTranslation} from 'app/i18n';
import {createUseStyles, RADII, SPACING, useIsWideLayout} from 'app/theme';
import {SetupIllustration} from './SetupIllustration';

function StepMarker({number, isDone, isNext}) {
    const styles = useStyles();

    return (
        <View aria-hidden style={[styles.marker, isDone && styles.doneMarker, isNext && styles.nextMarker]}>
            {isDone ? (
                <Icon icon={faCheck} size={14} color="success" />
            ) : (
                <Text variant="bodyStrong" color={isNext ? 'onAccent' : 'textSecondary'} allowFontScaling={false}>
                    {number}
                </Text>
            )}
        </View>
    );
}

/** @param {{steps: object[], actionByStep: Object<string, Function>}} props `steps` comes from `listSetupSteps`. */
export function SetupCard({steps, actionByStep}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const isWideLayout = useIsWideLayout();
    const nextIndex = steps.findIndex(({isDone}) => !isDone);

    return (
        <Card padded={false} testID="setup">
            <SetupIllustration height={isWideLayout ? 220 : 140} />
            <Stack gap="xs" style={styles.heading}>
                <Text variant="title" headingLevel={2}>
                    {t('dashboard.setup.title')}
                </Text>
                <Text color="textSecondary">{t('dashboard.setup.remaining', {count: steps.filter(({isDone}) => !isDone).length})}</Text>
            </Stack>
            {steps.map(({name, isDone, isAvailable}, index) => (
                <View key={name} style={styles.step}>
                    <ListRow
                        strong={!isDone}
                        label={t(`dashboard.setup.${name}.title`)}
                        description={isDone ? t('common.done') : t(`dashboard.setup.${name}.${isAvailable ? 'hint' : 'blocked'}`)}
                        leading={<StepMarker number={index + 1} isDone={isDone} isNext={index === nextIndex} />}
                        testID={`setup-${name}`}
                        {...(isAvailable && !isDone && {isWrite: true, onPress: actionByStep[name]})}
                    />
                </View>
            ))}
        </Card>
    );
}

const useStyles = createUseStyles((colors) => ({
    heading: {padding: SPACING.lg},
    step: {borderTopWidth: 1, borderColor: colors.border},
    marker: {
        width: 32,
        height: 32,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.pill,
        backgroundColor: colors.surfaceInset,
    },
    doneMarker: {backgroundColor: colors.successSubtle},
    nextMarker: {backgroundColor: colors.accent},
}));
