import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {StatusBar, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useTranslation} from 'app/i18n';
import {createUseStyles, SIZES, SPACING} from 'app/theme';
import {Row} from '../basics/Stack';
import {NameText} from '../basics/NameText';
import {IconButton} from '../controls/IconButton';
import {OverlayFrame, useDismissOverlay} from './OverlayFrame';

/** The root of a black overlay for a picture or a preview. Text and icons on it take the colour `onMedia`. */
export function FullScreenOverlay({title, testID = 'full-screen', children}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const dismiss = useDismissOverlay(false);

    return (
        <OverlayFrame label={title} onDismiss={dismiss} panelStyle={styles.panel} testID={testID}>
            <StatusBar barStyle="light-content" />
            <SafeAreaView style={styles.panel}>
                <Row justify="space-between" style={styles.header}>
                    <NameText variant="title" color="onMedia" headingLevel={2}>
                        {title}
                    </NameText>
                    <IconButton icon={faXmark} color="onMedia" label={t('common.close')} onPress={dismiss} testID="full-screen-close" />
                </Row>
                <View style={styles.panel}>{children}</View>
            </SafeAreaView>
        </OverlayFrame>
    );
}

const useStyles = createUseStyles((colors) => ({
    panel: {flex: 1, backgroundColor: colors.panel},
    header: {minHeight: SIZES.header, paddingLeft: SPACING.lg, paddingRight: SPACING.xs},
}));
