import {createContext, useContext} from 'react';

export const OverlaysContext = createContext(null);

/**
 * Every promise resolves when its overlay closes: to undefined when it is dismissed, or to false for `confirm`.
 *
 * @typedef {object} Overlays
 * @property {(props: object) => Promise<boolean>} confirm Takes ConfirmDialog's props.
 * @property {(props: object) => Promise<*>} prompt Takes PromptDialog's props. Resolves to the parsed value.
 * @property {(props: object) => Promise<*>} showActionSheet Takes ActionSheet's props. Resolves to the chosen action's `value`.
 * @property {(props: object) => Promise<*>} pickOption Takes OptionPicker's props. Resolves to the chosen `value`, which may be null.
 * @property {(props: object) => Promise<Array>} pickOptions Takes MultiOptionPicker's props. Resolves to the chosen values.
 * @property {(Component: Function, props?: object) => Promise<*>} showOverlay Renders `<Component {...props} onClose={…} />`, whose root is
 *     a Sheet, a Dialog or a FullScreenOverlay. It can use store hooks but not navigation hooks. Resolves to the argument of `onClose`.
 * @property {(toast: {message: string, isError?: boolean, action?: {label: string, onPress: Function, isWrite?: boolean}}) => void} showToast
 *     Replaces the current toast. It also takes a `secondaryAction`, which puts both actions below the message. A second argument
 *     is a component that wraps Toast, for a message that follows the store.
 * @property {() => void} closeAllOverlays
 */

/** @returns {Overlays} The same object on every render. */
export function useOverlays() {
    return useContext(OverlaysContext);
}
