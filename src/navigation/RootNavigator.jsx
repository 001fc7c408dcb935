import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment } from 'react';

import AttachmentCameraScreen from '@screens/App/Attachments/AttachmentCameraScreen';
import CheckoutScreen from '@screens/App/Checkout/CheckoutScreen';
import OutboxScreen from '@screens/App/Checkout/OutboxScreen';
import SignatureScreen from '@screens/App/Checkout/SignatureScreen';
import GuideScreen from '@screens/App/Guide/GuideScreen';
import GuideSectionScreen from '@screens/App/Guide/GuideSectionScreen';
import IncidentScreen from '@screens/App/Incidents/IncidentScreen';
import InstallScreen from '@screens/App/Install/InstallScreen';
import ConversationScreen from '@screens/App/Questions/ConversationScreen';
import QuestionsScreen from '@screens/App/Questions/QuestionsScreen';
import CameraScreen from '@screens/App/Survey/CameraScreen';
import SurveyScreen from '@screens/App/Survey/SurveyScreen';
import SignInScreen from '@screens/Auth/SignInScreen';

import MainDrawer from './MainDrawer';

const Stack = createNativeStackNavigator();

// The back gesture is disabled because it would capture the first stroke of a signature.
const FULL_SCREEN_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };

// Remounts a screen when its `installId` param changes, so that it keeps no other install's state.
const renderKeyedScreen = ({ route, children }) => (
  <Fragment key={route.params?.installId}>{children}</Fragment>
);

const RootNavigator = ({ isSignedIn }) => (
  <Stack.Navigator
    screenOptions={{ headerShown: false, freezeOnBlur: true }}
    screenLayout={renderKeyedScreen}
  >
    {isSignedIn ? (
      <>
        <Stack.Screen name="Main" component={MainDrawer} />
        <Stack.Screen name="Install" component={InstallScreen} />
        <Stack.Screen name="Survey" component={SurveyScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} options={FULL_SCREEN_OPTIONS} />
        <Stack.Screen
          name="AttachmentCamera"
          component={AttachmentCameraScreen}
          options={FULL_SCREEN_OPTIONS}
        />
        <Stack.Screen name="Incident" component={IncidentScreen} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen name="Signature" component={SignatureScreen} options={FULL_SCREEN_OPTIONS} />
        <Stack.Screen name="Outbox" component={OutboxScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="GuideSection" component={GuideSectionScreen} />
        <Stack.Screen name="Questions" component={QuestionsScreen} />
        <Stack.Screen name="Conversation" component={ConversationScreen} />
      </>
    ) : (
      <Stack.Screen name="SignIn" component={SignInScreen} />
    )}
  </Stack.Navigator>
);

export default RootNavigator;
