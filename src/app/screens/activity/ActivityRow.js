import {StyleSheet} from 'react-native';
import {Avatar, Button, ListRow, Text} from 'app/components';
import {useFormatters, useTranslation} from 'app/i18n';
import {SPACING, useIsCompactLayout} from 'app/theme';
import {describeEntry, formatAuthor} from './entryTexts';
import {useCanUndo} from './useCanUndo';

/** @param {{entry: object, isUndoing: boolean, onUndo: (entry: object) => Promise}} props */
export function ActivityRow({entry, isUndoing, onUndo}) {
    const {t} = useTranslation();
    const {formatTime} = useFormatters();
    const isCompactLayout = useIsCompactLayout();
    const canUndo = useCanUndo(entry);
    const {title, detail} = describeEntry(t, entry);
    const revertText = entry.revertedBy && t('activity.undo.by', {name: formatAuthor(t, entry.revertedBy)});

    const undoButton = canUndo && (
        <Button
            variant="link"
            label={t('common.undo')}
            aria-label={t('activity.undo.label', {title})}
            isWrite
            busy={isUndoing}
            onPress={() => onUndo(entry)}
            style={isCompactLayout && styles.stackedButton}
            testID={`activity-undo-${entry.id}`}
        />
    );

    return (
        <ListRow
            strong
            label={title}
            description={detail}
            leading={<Avatar name={entry.userName} />}
            actions={!isCompactLayout && undoButton}
            testID={`activity-${entry.id}`}>
            <Text variant="caption" color="textSecondary">
                {[formatAuthor(t, entry), formatTime(entry.createdAt), revertText].filter(Boolean).join(' · ')}
            </Text>
            {isCompactLayout && undoButton}
        </ListRow>
    );
}

const styles = StyleSheet.create({
    stackedButton: {alignSelf: 'flex-start', marginLeft: -SPACING.sm, marginTop: -SPACING.xs, marginBottom: -SPACING.sm},
});
