import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '@providers/ThemeProvider';

const MIRRORED_NAMES = {
  'chevron-left': 'chevron-right',
  'chevron-right': 'chevron-left',
};

/** Decorative: the control or row around an icon carries the label. */
export default function Icon({name, size = 22, color = 'textPrimary'}) {
  const {colors, direction} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={(direction === 'rtl' && MIRRORED_NAMES[name]) || name}
      size={size}
      color={colors[color]}
    />
  );
}
