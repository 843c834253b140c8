import {faMinus} from '@fortawesome/free-solid-svg-icons/faMinus';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {getItemDurationRange} from '@vitrina/contract';
import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {IconButton} from 'app/components';
import {useTranslation} from 'app/i18n';
import {createUseStyles, RADII, SIZES, TYPOGRAPHY, useTheme} from 'app/theme';
import {normalizeDuration, resolveDuration} from 'core/playlists/draftItems';
import {parseDurationText, stepDuration} from 'core/playlists/durationInput';

const INPUT_WIDTH = 52;
const MAX_FULL_SIZE_TEXT_LENGTH = 6;

/**
 * Holds the text of a DurationStepper. Each keystroke reaches `onChange(durationSec, invalidText)` at once, so that a save needs no blur
 * first. Text that is no duration in the range of `media` restores the value from before the typing and, unless it is blank, stays as
 * `invalidText` until it is corrected.
 */
export function useDurationInput({media, durationSec: draftDurationSec, invalidText, onChange}) {
    const {t} = useTranslation();
    const [typing, setTyping] = useState(null);
    const durationSec = resolveDuration(draftDurationSec, media);
    const setDuration = (value, text) => onChange(normalizeDuration(resolveDuration(value, media), media), text);

    return {
        durationSec,
        text: typing?.text ?? invalidText ?? t('common.units.seconds', {value: durationSec}),
        isInvalid: Boolean(invalidText),
        changeText(text) {
            const initialSec = typing?.initialSec ?? durationSec;
            const typedSec = parseDurationText(text);

            setTyping({text, initialSec});

            if (typedSec === resolveDuration(typedSec, media)) {
                setDuration(typedSec);
            } else {
                setDuration(initialSec, text.trim() || undefined);
            }
        },
        endTyping: () => setTyping(null),
        applyStep(direction) {
            setTyping(null);
            setDuration(stepDuration(durationSec, direction));
        },
    };
}

/** @param {{media: MediaItem, input: object, fontScale: number}} props `input` is the result of `useDurationInput`. */
export function DurationStepper({media, input, fontScale}) {
    const styles = useStyles();
    const {t} = useTranslation();
    const {colors, colorScheme} = useTheme();
    const {minSec, maxSec} = getItemDurationRange(media);
    const {name} = media;

    return (
        <View style={styles.stepper}>
            <View style={[styles.background, input.isInvalid && styles.invalid]} />
            <IconButton
                icon={faMinus}
                size={12}
                color="textPrimary"
                label={t('playlists.duration.decrease', {name})}
                disabled={input.durationSec <= minSec}
                onPress={() => input.applyStep(-1)}
                testID="item-duration-decrease"
            />
            <TextInput
                selectTextOnFocus
                inputMode="numeric"
                enterKeyHint="done"
                aria-label={t('playlists.duration.label', {name})}
                aria-invalid={input.isInvalid}
                cursorColor={colors.accent}
                keyboardAppearance={colorScheme}
                maxFontSizeMultiplier={fontScale}
                value={input.text}
                onChangeText={input.changeText}
                onBlur={input.endTyping}
                testID="item-duration"
                style={[styles.input, input.text.length > MAX_FULL_SIZE_TEXT_LENGTH && styles.longInput, {width: INPUT_WIDTH * fontScale}]}
            />
            <IconButton
                icon={faPlus}
                size={12}
                color="textPrimary"
                label={t('playlists.duration.increase', {name})}
                disabled={input.durationSec >= maxSec}
                onPress={() => input.applyStep(1)}
                testID="item-duration-increase"
            />
        </View>
    );
}

const useStyles = createUseStyles((colors) => ({
    stepper: {flexDirection: 'row'},
    // Smaller than the touch targets on it.
    background: {
        position: 'absolute',
        top: 2,
        bottom: 2,
        left: 6,
        right: 6,
        borderRadius: RADII.control,
        backgroundColor: colors.surfaceInset,
    },
    invalid: {borderWidth: 1, borderColor: colors.error},
    input: {
        position: 'relative',
        height: SIZES.touchTarget,
        marginHorizontal: -4,
        padding: 0,
        textAlign: 'center',
        fontFamily: TYPOGRAPHY.bodyStrong.fontFamily,
        fontSize: TYPOGRAPHY.bodyStrong.fontSize,
        color: colors.textPrimary,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    longInput: {fontSize: 12},
}));
