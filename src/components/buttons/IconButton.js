import {StyleSheet} from 'react-native';
import Icon from '@components/text/Icon';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  size = 24,
  color,
  ...touchableProps
}) {
  return (
    <Touchable {...touchableProps} style={styles.button}>
      <Icon
        name={icon}
        size={size}
        color={touchableProps.isDisabled ? 'divider' : color}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
