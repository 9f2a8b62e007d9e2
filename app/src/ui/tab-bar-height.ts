export {
  BottomTabBarHeightCallbackContext as SetTabBarHeightContext,
  BottomTabBarHeightContext as TabBarHeightContext,
} from '@react-navigation/bottom-tabs';
