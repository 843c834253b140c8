import {List, ListRow, Page, Sheet, Text} from 'app/components';
import {useOverlays} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import licenses from './licenses.json';

function LicenseSheet({name, version, textIndex}) {
    return (
        <Sheet title={name} subtitle={version} testID="license-sheet">
            <Text variant="caption" selectable>
                {licenses.texts[textIndex]}
            </Text>
        </Sheet>
    );
}

export function LicensesScreen({onBack}) {
    const {t} = useTranslation();
    const {showOverlay} = useOverlays();

    const renderWork = ({item: work}) => (
        <ListRow
            label={work.name}
            description={work.version}
            onPress={() => showOverlay(LicenseSheet, work)}
            testID={`license-${work.name}`}
        />
    );

    return (
        <Page title={t('about.licenses')} onBack={onBack} scrollable={false} testID="licenses">
            <List variant="card" data={licenses.works} keyExtractor={({name, version}) => `${name}@${version}`} renderItem={renderWork} />
        </Page>
    );
}
