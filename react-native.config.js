const IOS_ONLY = {platforms: {android: null}};
const ANDROID_ONLY = {platforms: {ios: null}};

module.exports = {
    dependencies: {
        '@react-native-community/push-notification-ios': IOS_ONLY,
        'react-native-permissions': IOS_ONLY,
        'react-native-background-fetch': ANDROID_ONLY,
        'react-native-notify-kit': ANDROID_ONLY,
    },
};
