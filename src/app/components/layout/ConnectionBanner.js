import {faPlaneUp} from '@fortawesome/free-solid-svg-icons/faPlaneUp';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {View} from 'react-native';
import {useNow} from 'app/hooks/useNow';
import {useFormatters, useTranslation} from 'app/i18n';
import {useConnection, useLastUpdatedAt} from 'app/store';
import {createUseStyles, SPACING} from 'app/theme';
import {Icon} from '../basics/Icon';
import {Row, Stack} from '../basics/Stack';
import {Text} from '../basics/Text';
import {useContentStyle} from './pageLayout';

function LastUpdatedText(textProps) {
    const {t} = useTranslation();
    const {formatTimestamp} = useFormatters();
    const lastUpdatedAt = useLastUpdatedAt();
    const nowMs = useNow();

    return lastUpdatedAt === null ? null : (
        <Text variant="caption" color="textSecondary" testID="last-updated" {...textProps}>
            {t('common.connection.lastUpdated', {time: formatTimestamp(lastUpdatedAt, nowMs)})}
        </Text>
    );
}

/** Shows below a page's title while cached data awaits its refresh. It is outside the layout flow, so no content moves when it goes. */
export function CachedDataNote() {
    const styles = useStyles();

    return useConnection().isOnline && <LastUpdatedText numberOfLines={1} allowFontScaling={false} style={styles.note} />;
}

export function ConnectionBanner({showsLastUpdated = true}) {
    const styles = useStyles();
    const contentStyle = useContentStyle();
    const {t} = useTranslation();
    const {status, isOnline} = useConnection();
    const isOffline = status === 'offline';

    return (
        !isOnline && (
            <Stack role="status" aria-live="polite" testID="connection-banner" style={styles.banner}>
                <Row gap="sm" style={contentStyle}>
                    <Icon
                        icon={isOffline ? faPlaneUp : faTriangleExclamation}
                        size={14}
                        color={isOffline ? 'textPrimary' : 'warningText'}
                    />
                    <View style={styles.texts}>
                        <Text variant="captionStrong">
                            {isOffline ? t('common.connection.offline') : t('common.connection.unreachable')}
                        </Text>
                        {showsLastUpdated && <LastUpdatedText />}
                    </View>
                </Row>
            </Stack>
        )
    );
}

const useStyles = createUseStyles((colors) => ({
    banner: {marginBottom: SPACING.md, paddingVertical: 10, backgroundColor: colors.surfaceInset},
    texts: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
    note: {position: 'absolute', top: '100%', left: 0, right: 0, marginTop: -3},
}));
