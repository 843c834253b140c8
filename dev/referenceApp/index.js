// The benchmarks' reference for the cost of the libraries alone: a list that looks like Screens, with fixed texts and no code from src/.

import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {FlashList} from '@shopify/flash-list';
import {AppRegistry, Image, Pressable, StyleSheet, Text, TextInput, View} from 'react-native';

const Stack = createNativeStackNavigator();
const OVERRIDE_PROPS = {initialDrawBatchSize: 5};

function Control({icon, label, ...pressableProps}) {
    return (
        <Pressable role="button" style={styles.control} {...pressableProps}>
            {icon ? <FontAwesomeIcon icon={icon} /> : <Text style={styles.label}>{label}</Text>}
        </Pressable>
    );
}

function renderRow({item: {id, name, screenshotThumbnailUrl}}) {
    return (
        <Pressable role="button" style={[styles.line, styles.row]} testID={`screen-row-${id}`}>
            <Image source={{uri: screenshotThumbnailUrl}} style={styles.thumbnail} />
            <View style={styles.fill}>
                <Text numberOfLines={1} style={styles.label}>
                    {name}
                </Text>
                <Text numberOfLines={1} style={styles.caption}>
                    Breakfast menu
                </Text>
                <View style={styles.line}>
                    <View style={styles.dot} />
                    <Text style={styles.caption}>Online · seen just now</Text>
                </View>
            </View>
            <FontAwesomeIcon icon={faChevronRight} />
        </Pressable>
    );
}

function HomeRoute({navigation}) {
    return ['empty', 'screens'].map((name) => (
        <Control key={name} label={name} onPress={() => navigation.navigate(name)} testID={`open-${name}`} />
    ));
}

function EmptyRoute({navigation}) {
    return <Control icon={faChevronLeft} onPress={() => navigation.goBack()} testID="page-back" />;
}

function ListRoute({navigation}) {
    return (
        <>
            <View style={styles.line}>
                <EmptyRoute navigation={navigation} />
                <Text style={[styles.label, styles.fill]}>Screens</Text>
                <Control label="Select" />
                <Control icon={faPlus} />
            </View>
            <View style={styles.line}>
                <FontAwesomeIcon icon={faMagnifyingGlass} />
                <TextInput placeholder="Search screens" style={[styles.caption, styles.control]} />
            </View>
            <View style={styles.line}>
                {['All', 'Online', 'Offline'].map((label) => (
                    <Control key={label} label={label} />
                ))}
            </View>
            <FlashList data={window.referenceScreens} renderItem={renderRow} drawDistance={250} overrideProps={OVERRIDE_PROPS} />
        </>
    );
}

function ReferenceApp() {
    return (
        <NavigationContainer>
            <Stack.Navigator screenOptions={{headerShown: false}}>
                <Stack.Screen name="home" component={HomeRoute} />
                <Stack.Screen name="empty" component={EmptyRoute} />
                <Stack.Screen name="screens" component={ListRoute} />
            </Stack.Navigator>
        </NavigationContainer>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
    line: {flexDirection: 'row', alignItems: 'center', gap: 12},
    control: {height: 56, justifyContent: 'center', paddingHorizontal: 12},
    row: {marginHorizontal: 16, paddingHorizontal: 16, paddingVertical: 10, borderBottomWidth: 1, backgroundColor: 'white'},
    thumbnail: {width: 96, height: 54, borderRadius: 6},
    dot: {width: 8, height: 8, borderRadius: 4, backgroundColor: 'green'},
    label: {fontFamily: 'Manrope-Bold', fontSize: 15, lineHeight: 21},
    caption: {fontFamily: 'Manrope-Medium', fontSize: 13, lineHeight: 18},
});

AppRegistry.registerComponent('reference', () => ReferenceApp);
AppRegistry.runApplication('reference', {rootTag: document.getElementById('root')});
