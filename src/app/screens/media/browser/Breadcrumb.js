import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {Fragment, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Button, Icon, Row, Text} from 'app/components';
import {useTranslation} from 'app/i18n';
import {SIZES, SPACING} from 'app/theme';
import {useFolderTree} from './useFolderTree';

/** The path to `folderId`, scrolled to its end. `children` follow it. */
export function Breadcrumb({folderId, onOpenFolder, children}) {
    const {t} = useTranslation();
    const scrollViewRef = useRef(null);
    const path = [{id: null, name: t('media.rootFolder')}, ...useFolderTree().getPath(folderId)];

    return (
        <Row gap="none" style={styles.row}>
            <ScrollView
                horizontal
                ref={scrollViewRef}
                role="navigation"
                aria-label={t('mediaActions.folders.path')}
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({animated: false})}
                contentContainerStyle={styles.content}
                testID="breadcrumb">
                {path.map(({id, name}, index) => (
                    <Fragment key={id}>
                        {index > 0 && <Icon icon={faChevronRight} size={11} />}
                        {id === folderId ? (
                            <Text variant="bodyStrong" style={styles.current} testID="breadcrumb-current">
                                {name}
                            </Text>
                        ) : (
                            <Button variant="link" label={name} onPress={() => onOpenFolder(id)} testID={`breadcrumb-${id ?? 'root'}`} />
                        )}
                    </Fragment>
                ))}
            </ScrollView>
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: {marginLeft: -SPACING.sm, marginRight: -SPACING.md, marginVertical: -SPACING.sm},
    content: {minHeight: SIZES.touchTarget, alignItems: 'center'},
    current: {paddingHorizontal: SPACING.sm},
});
