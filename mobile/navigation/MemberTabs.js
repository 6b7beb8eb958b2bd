import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';

import { useNotificationAnnouncement } from '../hooks/useNotificationAnnouncement';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { useReservationReminders } from '../hooks/useReservationReminders';
import AvailableScreen from '../screens/available/AvailableScreen';
import BuildingScreen from '../screens/building/BuildingScreen';
import MyPlacesScreen from '../screens/places/MyPlacesScreen';
import MyReservationsScreen from '../screens/reservations/MyReservationsScreen';
import { setTabBarVisible } from '../stores/overlayStore';
import {
  useMemberInviteLinks,
  useNewBuildingRedirect,
  useNotificationTaps,
} from './memberRedirects';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

function trackTabBarVisibility() {
  setTabBarVisible(true);
  return () => setTabBarVisible(false);
}

/** The four tabs. It is mounted for as long as the user is a member. */
export default function MemberTabs() {
  useFocusEffect(trackTabBarVisibility);
  usePushRegistration();
  useReservationReminders();
  useNotificationAnnouncement();
  useNotificationTaps();
  useNewBuildingRedirect();
  useMemberInviteLinks();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Available"
        component={AvailableScreen}
        options={{ title: 'Available', iconName: 'car' }}
      />
      <Tab.Screen
        name="MyPlaces"
        component={MyPlacesScreen}
        options={{ title: 'My places', iconName: 'key' }}
      />
      <Tab.Screen
        name="MyReservations"
        component={MyReservationsScreen}
        options={{ title: 'My reservations', iconName: 'calendar' }}
      />
      <Tab.Screen
        name="Building"
        component={BuildingScreen}
        options={{ title: 'Building', iconName: 'business' }}
      />
    </Tab.Navigator>
  );
}
