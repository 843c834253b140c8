import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {StyleSheet} from 'react-native';
import {getErrorMessage, useTranslation} from 'app/i18n';
import {SIZES, SPACING} from 'app/theme';
import {IconTile} from '../basics/Icon';
import {Stack} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Button} from '../controls/Button';

/**
 * @param {object} props
 * @param {IconDefinition} props.icon
 * @param {'neutral' | 'info' | 'success' | 'warning' | 'error'} [props.tone]
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {object} [props.action] The props of the Button that offers the next step.
 */
export function EmptyState({icon, tone, title, message, action, testID = 'empty-state'}) {
    return (
        <Stack gap="lg" align="center" justify="center" testID={testID} style={styles.container}>
            <IconTile icon={icon} tone={tone} size={64} />
            <Stack gap="xs" style={styles.texts}>
                <Text variant="title" align="center" headingLevel={2}>
                    {title}
                </Text>
                {message ? (
                    <Text color="textSecondary" align="center">
                        {message}
                    </Text>
                ) : null}
            </Stack>
            {action && <Button {...action} style={styles.action} />}
        </Stack>
    );
}

export function NoSearchResults() {
    const {t} = useTranslation();

    return (
        <EmptyState
            icon={faMagnifyingGlass}
            tone="neutral"
            title={t('common.noResults.title')}
            message={t('common.noResults.message')}
            testID="no-search-results"
        />
    );
}

/** @param {{error: Error, onRetry: () => Promise}} props */
export function ErrorState({error, onRetry}) {
    const {t} = useTranslation();

    return (
        <EmptyState
            icon={faTriangleExclamation}
            tone="warning"
            title={t('common.loadFailed')}
            message={getErrorMessage(t, error)}
            action={{label: t('common.retry'), variant: 'subtle', onPress: onRetry, testID: 'retry'}}
            testID="error-state"
        />
    );
}

const styles = StyleSheet.create({
    container: {flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.dialogWidth, padding: SPACING.xl},
    texts: {alignSelf: 'stretch'},
    action: {paddingHorizontal: SPACING.xl},
});
