import {useRef} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '@constants/theme';
import {setLastPressedRef} from './lastPressedControl';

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
      role={role}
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
