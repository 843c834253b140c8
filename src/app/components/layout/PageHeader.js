import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAndroidBack} from 'app/hooks/useAndroidBack';
import {useTranslation} from 'app/i18n';
import {SIZES, SPACING} from 'app/theme';
import {NameText} from '../basics/NameText';
import {IconButton} from '../controls/IconButton';
import {CachedDataNote, ConnectionBanner} from './ConnectionBanner';
import {IsPageFocusedContext, IsSidePaneContext, useContentStyle} from './pageLayout';

export function PageHeader({title, largeTitle, onBack, onCancel, actions}) {
    const {t} = useTranslation();
    const contentStyle = useContentStyle();
    const isFocused = useContext(IsPageFocusedContext);
    const showsConnection = !useContext(IsSidePaneContext);
    const leadingAction = onCancel
        ? {icon: faXmark, label: t('common.cancel'), onPress: onCancel, testID: 'page-cancel'}
        : {icon: faChevronLeft, label: t('common.back'), onPress: onBack, testID: 'page-back'};

    useAndroidBack(onCancel, isFocused && Boolean(onCancel));

    return (
        <>
            <View style={[contentStyle, styles.header]}>
                {leadingAction.onPress && <IconButton {...leadingAction} color="textPrimary" style={styles.leadingAction} />}
                <View style={styles.title}>
                    <NameText variant={largeTitle ? 'figure' : 'title'} headingLevel={1} maxFontSizeMultiplier={1.3} testID="page-title">
                        {title}
                    </NameText>
                    {showsConnection && <CachedDataNote />}
                </View>
                {actions && <View style={styles.actions}>{actions}</View>}
            </View>
            {showsConnection && <ConnectionBanner />}
        </>
    );
}

const styles = StyleSheet.create({
    header: {minHeight: SIZES.header, flexDirection: 'row', alignItems: 'center'},
    leadingAction: {marginLeft: -14},
    title: {flex: 1},
    actions: {maxWidth: '60%', flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md},
});
