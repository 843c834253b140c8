import {PAIRING_CODE_LENGTH, pairingCodeSchema} from '@vitrina/contract';
import {useWindowDimensions, View} from 'react-native';
import {Button, Card, Dot, Notice, Page, Row, SelectField, Text, TextField} from 'app/components';
import {useIsDisabled} from 'app/hooks';
import {useTranslation} from 'app/i18n';
import {GroupsField} from 'app/screens/groups/GroupsField';
import {PlaylistThumbnail} from 'app/screens/playlists/PlaylistThumbnail';
import {usePlaylistPicker} from 'app/screens/playlists/picker/usePlaylistPicker';
import {useRecord} from 'app/store';
import {createUseStyles, RADII, SPACING} from 'app/theme';
import {TvFrame} from '../TvFrame';
import {CodeField} from './CodeField';

// In a lower window the picture would push the code field beneath the keyboard.
const ILLUSTRATION_MIN_WINDOW_HEIGHT = 800;

function Instructions({playerAddress}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const {height} = useWindowDimensions();

    return (
        <Card style={styles.instructions}>
            {height >= ILLUSTRATION_MIN_WINDOW_HEIGHT && (
                <TvFrame panelStyle={styles.panel}>
                    <Row gap="lg">
                        {Array.from({length: PAIRING_CODE_LENGTH}, (_, index) => (
                            <Dot key={index} color="onMedia" />
                        ))}
                    </Row>
                </TvFrame>
            )}
            <Text align="center">{t('screenPairing.pair.instructions', {length: PAIRING_CODE_LENGTH})}</Text>
            <View style={styles.address}>
                <Text selectable variant="captionStrong" align="center" testID="player-address">
                    {playerAddress}
                </Text>
            </View>
        </Card>
    );
}

function NewScreenFields({form}) {
    const {t} = useTranslation();
    const pickPlaylist = usePlaylistPicker();
    const playlist = useRecord('playlists', form.values.playlistId);

    async function choosePlaylist() {
        const playlistId = await pickPlaylist({selectedValue: form.values.playlistId, allowsNone: true});

        if (playlistId !== undefined) {
            form.setValue('playlistId', playlistId);
        }
    }

    return (
        <>
            <TextField
                {...form.getFieldProps('name')}
                label={t('common.name')}
                value={form.values.name ?? form.suggestedName}
                placeholder={form.suggestedName}
                warning={form.nameWarning}
                selectTextOnFocus
                autoComplete="off"
                enterKeyHint="done"
                testID="pair-name"
            />
            <SelectField
                optional
                label={t('screenSettings.fields.playlist')}
                value={playlist?.name ?? t('screens.content.noPlaylist')}
                leading={playlist && <PlaylistThumbnail playlist={playlist} size="small" />}
                onPress={choosePlaylist}
                testID="pair-playlist"
            />
            <GroupsField
                groupIds={form.values.groupIds}
                error={form.denialReason ? t(`errors.denials.${form.denialReason}`) : form.errors.groupIds}
                onChange={(groupIds) => form.setValue('groupIds', groupIds)}
            />
            {form.previousScreen && (
                <Notice message={t('screenPairing.pair.copiedSettings', {name: form.previousScreen.name})} testID="pair-copied-settings" />
            )}
        </>
    );
}

/** @param {{form: object, playerAddress: string, isReplacement: boolean}} props `form` is the result of `usePairingForm`. */
export function PairScreen({form, playerAddress, isReplacement, onBack}) {
    const {t} = useTranslation();
    const title = isReplacement ? t('screenPairing.replace.title') : t('screenPairing.pair.title');
    const isSubmitDisabled = useIsDisabled({
        isWrite: true,
        disabled: form.denialReason || !pairingCodeSchema.safeParse(form.values.code).success,
    });

    const footer = (
        <>
            {form.formError && <Notice tone="error" message={form.formError} testID="pair-error" />}
            <Button label={title} onPress={form.submit} disabled={isSubmitDisabled} busy={form.isSubmitting} testID="pair-submit" />
        </>
    );

    return (
        <Page title={title} onBack={onBack} footer={footer} testID="pair-screen">
            <Instructions playerAddress={playerAddress} />
            <CodeField
                {...form.getFieldProps('code')}
                autoFocus
                label={t('screenPairing.pair.code')}
                hint={t('errors.validation.pairing_code_format', {pairingCodeLength: PAIRING_CODE_LENGTH})}
                enterKeyHint="go"
                onSubmitEditing={isSubmitDisabled ? undefined : form.submit}
                testID="pair-code"
            />
            {isReplacement ? <Notice message={t('screenPairing.replace.note')} /> : <NewScreenFields form={form} />}
        </Page>
    );
}

const useStyles = createUseStyles((colors) => ({
    instructions: {alignItems: 'center'},
    panel: {width: 144, height: 81},
    address: {
        maxWidth: '100%',
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
        borderRadius: RADII.sheet,
        borderWidth: 1,
        borderColor: colors.border,
    },
}));
