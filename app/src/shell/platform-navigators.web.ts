// A browser has no native transitions, and the app renders its own headers and tab bar. Custom
// navigators on React Navigation's routers keep that unused code out of the cold start.
import { createNavigatorFactory } from '@react-navigation/native';
import { StackNavigator } from './stack-navigator.web.tsx';
import { TabNavigator } from './tab-navigator.web.tsx';

export const Stack = createNavigatorFactory(StackNavigator)();
export const Tab = createNavigatorFactory(TabNavigator)();
