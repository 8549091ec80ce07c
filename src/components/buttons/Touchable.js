import {useRef} from 'react';
import {Platform, Pressable, StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '@constants/theme';
import {setLastPressedRef} from './lastPressedControl';

// iOS has no trait for a tab. VoiceOver reads a selected button in its place.
const PLATFORM_ROLES = Platform.OS === 'ios' ? {tab: 'button'} : {};

/** The base of every control: role, `label`, pressed state and target size. */
export default function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  const controlRef = useRef(null);

  const handlePress = () => {
    setLastPressedRef(controlRef);
    onPress();
  };

  return (
    <Pressable
      {...pressableProps}
      ref={controlRef}
      role={PLATFORM_ROLES[role] ?? role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE},
  pressed: {opacity: 0.6},
});
