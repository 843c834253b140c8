import {faFilter} from '@fortawesome/free-solid-svg-icons/faFilter';
import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {EmptyState, NoSearchResults} from 'app/components';
import {useTranslation} from 'app/i18n';
import {useFolderTree} from './useFolderTree';

export function LibraryEmptyState({library: {query, scope}, onChangeQuery}) {
    const {t} = useTranslation();
    const tree = useFolderTree();

    function renderResetState(name, icon, changes) {
        const action = {
            label: t(`media.empty.${name}.action`),
            variant: 'subtle',
            onPress: () => onChangeQuery(changes),
            testID: 'media-reset',
        };

        return <EmptyState icon={icon} tone="neutral" title={t(`media.empty.${name}.title`)} action={action} />;
    }

    if (scope !== 'library' && !tree.hasFolder(query.folderId)) {
        return renderResetState('deletedFolder', faFolderOpen, {folderId: null});
    }

    if (query.type !== 'all' && !query.isTypeFixed) {
        return renderResetState(query.type === 'unused' ? 'unused' : 'filtered', faFilter, {type: 'all'});
    }

    if (scope === 'library') {
        return <NoSearchResults />;
    }

    return query.folderId ? (
        <EmptyState icon={faFolderOpen} title={t('media.empty.folder.title')} message={t('media.empty.folder.message')} />
    ) : (
        <EmptyState icon={faImages} title={t('media.empty.library.title')} message={t('media.empty.library.message')} />
    );
}
