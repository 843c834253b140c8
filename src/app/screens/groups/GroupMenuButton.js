import {faEllipsisVertical} from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import {StyleSheet} from 'react-native';
import {IconButton} from 'app/components';
import {useIsPermitted} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {SPACING} from 'app/theme';
import {useGroupMenu} from './useGroupActions';

/** The `actions` of a group's row. */
export function GroupMenuButton({id, name}) {
    const {t} = useTranslation();
    const openGroupMenu = useGroupMenu();
    const canChangeGroups = useIsPermitted('groups.update');

    return (
        canChangeGroups && (
            <IconButton
                icon={faEllipsisVertical}
                size={16}
                color="textSecondary"
                label={t('groups.menu', {name})}
                onPress={() => openGroupMenu({id, name})}
                testID={`group-menu-${id}`}
                style={styles.button}
            />
        )
    );
}

const styles = StyleSheet.create({button: {marginRight: -SPACING.sm}});
