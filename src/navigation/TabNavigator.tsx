import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {HistoryScreen} from '../screens/History/HistoryScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {InsightsScreen} from '../screens/Insights/InsightsScreen';
import {RunSetupScreen} from '../screens/RunSetup/RunSetupScreen';
import {RemoteDeletionSheet} from '../screens/Settings/RemoteDeletionSheet';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import type {TabParamList} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <>
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Run" component={RunSetupScreen} />
        <Tabs.Screen name="History" component={HistoryScreen} />
        <Tabs.Screen name="Insights" component={InsightsScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      <RemoteDeletionSheet />
    </>
  );
}
