import { createDrawerNavigator } from '@react-navigation/drawer';

import GuideScreen from '@screens/App/Guide/GuideScreen';
import QuestionsScreen from '@screens/App/Questions/QuestionsScreen';
import SettingsScreen from '@screens/App/Settings/SettingsScreen';
import SitesScreen from '@screens/App/Sites/SitesScreen';

import DrawerMenu from './DrawerMenu';

const Drawer = createDrawerNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  drawerType: 'front',
  drawerStyle: { overflow: 'hidden' },
};

const renderMenu = ({ state, navigation }) => <DrawerMenu state={state} navigation={navigation} />;

const MainDrawer = () => (
  <Drawer.Navigator drawerContent={renderMenu} screenOptions={SCREEN_OPTIONS}>
    <Drawer.Screen name="Sites" component={SitesScreen} />
    <Drawer.Screen name="Guide" component={GuideScreen} />
    <Drawer.Screen name="Questions" component={QuestionsScreen} />
    <Drawer.Screen name="Settings" component={SettingsScreen} />
  </Drawer.Navigator>
);

export default MainDrawer;
