import {ListRow} from 'app/components';
import {useTranslation} from 'app/i18n';
import {useGroupNames} from './groupHooks';
import {useScreenGroups} from './useScreenGroups';

export function ScreenGroupsRow({screen}) {
    const {t} = useTranslation();
    const names = useGroupNames(screen.groupIds);
    const changeGroups = useScreenGroups();

    return (
        <ListRow
            isWrite
            label={t('groups.title')}
            value={names || t('groups.none')}
            onPress={() => changeGroups([screen.id])}
            permission="screens.updateGroups"
            testID="screen-groups"
        />
    );
}
