import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'react-native-paper';

import OverlayHost from '../components/OverlayHost';
import { useAccountQuery } from '../hooks/account';
import { useBuildingSync } from '../hooks/useBuildingSync';
import { useConnectionMonitor } from '../hooks/useConnectionMonitor';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import ActivityScreen from '../screens/activity/ActivityScreen';
import ForgotPasswordScreen from '../screens/auth/ForgotPasswordScreen';
import ResetPasswordScreen from '../screens/auth/ResetPasswordScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SignUpScreen from '../screens/auth/SignUpScreen';
import InviteScreen from '../screens/building/InviteScreen';
import TimeZoneScreen from '../screens/building/TimeZoneScreen';
import SpaceDetailScreen from '../screens/places/SpaceDetailScreen';
import PrivacyScreen from '../screens/profile/PrivacyScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import AccountLoadingScreen from '../screens/start/AccountLoadingScreen';
import JoinBuildingScreen from '../screens/start/JoinBuildingScreen';
import RegisterBuildingScreen from '../screens/start/RegisterBuildingScreen';
import StartScreen from '../screens/start/StartScreen';
import { useBuilding } from '../stores/buildingStore';
import { useIsMotionReduced } from '../stores/motionStore';
import { useUserId } from '../stores/sessionStore';
import { createNavigationTheme } from '../theme';
import MemberTabs from './MemberTabs';

const Stack = createNativeStackNavigator();

/** The screens of each account state. The first one is where that state opens. */
const SCREENS = {
  signedOut: {
    SignIn: SignInScreen,
    SignUp: SignUpScreen,
    ForgotPassword: ForgotPasswordScreen,
    ResetPassword: ResetPasswordScreen,
    Privacy: PrivacyScreen,
  },
  loading: { AccountLoading: AccountLoadingScreen },
  noBuilding: {
    Start: StartScreen,
    JoinBuilding: JoinBuildingScreen,
    RegisterBuilding: RegisterBuildingScreen,
    Profile: ProfileScreen,
    Privacy: PrivacyScreen,
  },
  member: {
    Tabs: MemberTabs,
    SpaceDetail: SpaceDetailScreen,
    Invite: InviteScreen,
    TimeZone: TimeZoneScreen,
    Activity: ActivityScreen,
    Profile: ProfileScreen,
    Privacy: PrivacyScreen,
  },
};

function useAccountState() {
  const userId = useUserId();
  const account = useAccountQuery().data;
  const building = useBuilding();
  if (!userId) return 'signedOut';
  if (account && building) return 'member';
  return account && !account.building ? 'noBuilding' : 'loading';
}

export default function RootNavigator() {
  const theme = useTheme();
  const accountState = useAccountState();
  useConnectionMonitor();
  useBuildingSync();
  useLiveUpdates();
  const animation = useIsMotionReduced() ? 'none' : 'default';
  return (
    <NavigationContainer key={accountState} theme={createNavigationTheme(theme)}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ title: 'Nextbay', headerShown: false, animation }}>
          {Object.entries(SCREENS[accountState]).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
