import {faFolder} from '@fortawesome/free-solid-svg-icons/faFolder';
import {Icon, Row, Text} from 'app/components';
import {useFolderPathFormatter} from './useFolderTree';

const MAX_PATH_DEPTH = 2;

/** Names the folder that holds a result. */
export function FolderLocation({folderId}) {
    const formatFolderPath = useFolderPathFormatter();

    return (
        <Row gap="xs">
            <Icon icon={faFolder} size={11} />
            <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="head">
                {formatFolderPath(folderId, MAX_PATH_DEPTH)}
            </Text>
        </Row>
    );
}
