import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { contentStyles } from '../components/Layout/contentStyles.js';

// `inert` keeps keyboard focus out of the screens that stay mounted behind the focused one.
function Scene({ routeName, children }) {
  return (
    <View testID={`screen-${routeName}`} inert={!useIsFocused()} style={contentStyles.fill}>
      {children}
    </View>
  );
}

/** A navigator's `screenLayout`. */
export const renderScene = ({ route, children }) => (
  <Scene routeName={route.name}>{children}</Scene>
);
