import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {Icon, ListRow} from 'app/components';
import {useIsDisabled} from 'app/hooks/useIsDisabled';
import {useTranslation} from 'app/i18n';

export function AddPlaylistRow({onPress}) {
    const {t} = useTranslation();
    const isDisabled = useIsDisabled({isWrite: true});

    return (
        <ListRow
            strong
            isWrite
            color="accent"
            label={t('screenContent.additional.add')}
            leading={<Icon icon={faPlus} size={16} color={isDisabled ? 'textDisabled' : 'accent'} />}
            chevron="none"
            onPress={onPress}
            testID="additional-playlists-add"
        />
    );
}
