import {SwitchRow} from 'app/components';
import {useTranslation} from 'app/i18n';

export const ADDRESS_INPUT_PROPS = {inputMode: 'url', autoCapitalize: 'none', autoComplete: 'url', autoCorrect: false};

/** Takes SwitchRow's props. */
export function HideOverlaysRow(props) {
    const {t} = useTranslation();

    return <SwitchRow label={t('webPages.hideOverlays.label')} description={t('webPages.hideOverlays.description')} {...props} />;
}
