import { createNativeStackNavigator } from '@react-navigation/native-stack';

import CheckoutScreen from '@screens/App/Checkout/CheckoutScreen';
import HeldItemsScreen from '@screens/App/Checkout/HeldItemsScreen';
import SignatureScreen from '@screens/App/Checkout/SignatureScreen';
import GuideScreen from '@screens/App/Guide/GuideScreen';
import GuideSectionScreen from '@screens/App/Guide/GuideSectionScreen';
import InstallScreen from '@screens/App/Install/InstallScreen';
import QuestionsScreen from '@screens/App/Questions/QuestionsScreen';
import CameraScreen from '@screens/App/Survey/CameraScreen';
import SurveyScreen from '@screens/App/Survey/SurveyScreen';
import SignInScreen from '@screens/Auth/SignInScreen';

import FocusedStoreProvider from './FocusedStoreProvider';
import MainDrawer from './MainDrawer';

const Stack = createNativeStackNavigator();

// A back swipe would take the first stroke of a signature.
const FULL_SCREEN_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };

// Navigating back to a route can give it another install, which must not inherit its state.
const renderListLayout = (layoutProps) => (
  <FocusedStoreProvider key={layoutProps.route.params?.installId} {...layoutProps} />
);

const RootNavigator = ({ isSignedIn }) => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    {isSignedIn ? (
      <>
        <Stack.Screen name="Main" component={MainDrawer} layout={renderListLayout} />
        <Stack.Screen name="Install" component={InstallScreen} layout={renderListLayout} />
        <Stack.Screen name="Survey" component={SurveyScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} options={FULL_SCREEN_OPTIONS} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} layout={renderListLayout} />
        <Stack.Screen name="Signature" component={SignatureScreen} options={FULL_SCREEN_OPTIONS} />
        <Stack.Screen name="HeldItems" component={HeldItemsScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="GuideSection" component={GuideSectionScreen} />
        <Stack.Screen name="Questions" component={QuestionsScreen} />
      </>
    ) : (
      <Stack.Screen name="SignIn" component={SignInScreen} />
    )}
  </Stack.Navigator>
);

export default RootNavigator;
