import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {pageStyles} from './pageStyles';

/** `reachesBottomEdge` is for a page with no tab bar or footer below it. */
export default function ScrollPage({reachesBottomEdge = false, children}) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={pageStyles.fill}
      contentContainerStyle={pageStyles.content}>
      {children}
      {reachesBottomEdge && <View style={{height: insets.bottom}} />}
    </ScrollView>
  );
}
