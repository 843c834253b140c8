@import 'camera.css';

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
    overscroll-behavior: none;
}

body {
    background: light-dark(#f5f4f0, #101216);
    -webkit-font-smoothing: antialiased;
}

/* As on a phone, text is selectable only where the app asks for it, and scrollbars take no room. */
#root {
    display: flex;
    -webkit-user-select: none;
    user-select: none;
}

#root * {
    scrollbar-width: none;
}

/* The app draws the focus state of its own text fields. */
#root :is(input, textarea) {
    outline: none;
}

/* Under display: none, a FlashList on a covered screen measures 0, mounts every row and loses its scroll position. */
#root [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
}

.native-view {
    position: absolute;
    inset: 0;
    box-sizing: border-box;
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: inherit;
}

iframe.native-view {
    background: #fff;
    color-scheme: light;
}

input.native-view {
    opacity: 0;
}

input.native-view:enabled {
    cursor: pointer;
}

/*
 * react-native-web's measureLayout subtracts the scroll offset of each offsetParent, which React Native's does not. DraggableFlatList needs
 * unscrolled positions, so its scroll view must not be an offsetParent.
 */
#root [data-testid='playlist-items'] {
    position: static;
    transform: none;
}

[data-testid='item-drag-handle'] {
    cursor: grab;
}
