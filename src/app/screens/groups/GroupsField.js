import {faLayerGroup} from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import {applyScreenChanges} from '@vitrina/contract';
import {StyleSheet} from 'react-native';
import {Button, SelectField} from 'app/components';
import {useIsPermitted} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {useCollectionStatus, useRecordIds} from 'app/store';
import {SPACING} from 'app/theme';
import {useGroupNames, useHasGroups} from './groupHooks';
import {useMembershipEditor} from './MembershipSheet';

/** The groups of a screen that is being paired. An account without groups gets only a link, and none for its first screen. */
export function GroupsField({groupIds, error, onChange}) {
    const {t} = useTranslation();
    const names = useGroupNames(groupIds);
    const hasGroups = useHasGroups();
    const {hasData} = useCollectionStatus('groups');
    const hasScreens = useRecordIds('screens').length > 0;
    const isRequired = !useIsPermitted('screens.updateGroups');
    const editMembership = useMembershipEditor();

    async function chooseGroups() {
        const changes = await editMembership({screens: [{groupIds}], confirmLabel: t('common.done')});

        if (changes) {
            onChange(applyScreenChanges({groupIds}, changes).groupIds);
        }
    }

    return hasGroups || isRequired ? (
        <SelectField
            optional={!isRequired}
            label={t('groups.title')}
            value={names || t('groups.none')}
            error={error}
            onPress={chooseGroups}
            testID="pair-groups"
        />
    ) : (
        hasData && hasScreens && (
            <Button
                isWrite
                variant="link"
                icon={faLayerGroup}
                label={t('groups.addTo')}
                onPress={chooseGroups}
                style={styles.link}
                testID="pair-groups"
            />
        )
    );
}

const styles = StyleSheet.create({link: {alignSelf: 'flex-start', marginHorizontal: -SPACING.sm}});
