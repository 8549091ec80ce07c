import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useSelector} from 'react-redux';
import DeadlinesScreen from '@screens/tabs/deadlines/DeadlinesScreen';
import ReferenceScreen from '@screens/tabs/reference/ReferenceScreen';
import SettingsScreen from '@screens/tabs/settings/SettingsScreen';
import StaffListScreen from '@screens/tabs/staff/StaffListScreen';
import {ROUTES} from './routes';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export default function TabNavigator() {
  const opensOnSettings = useSelector(state => state.session.opensOnSettings);
  return (
    <Tabs.Navigator
      initialRouteName={opensOnSettings ? ROUTES.settings : ROUTES.staff}
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen name={ROUTES.staff} component={StaffListScreen} />
      <Tabs.Screen name={ROUTES.deadlines} component={DeadlinesScreen} />
      <Tabs.Screen name={ROUTES.reference} component={ReferenceScreen} />
      <Tabs.Screen name={ROUTES.settings} component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
