import {faCircleQuestion} from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {faServer} from '@fortawesome/free-solid-svg-icons/faServer';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {Icon, ListRow, RowGroup, SectionHeader} from 'app/components';
import {useTranslation} from 'app/i18n';
import {formatServerAddress} from 'core/servers/serverAddress';

const LINK_ICONS = {privacy: faShieldHalved, support: faCircleQuestion};

/** @param {{apiUrl: string, links: object[], onOpenLicenses: () => void}} props `links` is the result of `useServerLinks`. */
export function AboutSection({apiUrl, links, onOpenLicenses}) {
    const {t} = useTranslation();

    return (
        <>
            <SectionHeader title={t('about.title')} />
            <RowGroup>
                {links.map(({name, ...link}) => (
                    <ListRow key={name} {...link} role="link" leading={<Icon icon={LINK_ICONS[name]} />} testID={`settings-${name}`} />
                ))}
                <ListRow
                    label={t('about.licenses')}
                    leading={<Icon icon={faFileLines} />}
                    onPress={onOpenLicenses}
                    testID="settings-licenses"
                />
                <ListRow
                    label={t('about.server')}
                    value={formatServerAddress(apiUrl)}
                    leading={<Icon icon={faServer} />}
                    testID="settings-server"
                />
            </RowGroup>
        </>
    );
}
