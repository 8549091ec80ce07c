import {View} from 'react-native';
import IconButton from '@components/buttons/IconButton';
import Touchable from '@components/buttons/Touchable';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import {RADII} from '@constants/theme';
import {useLocalizer} from '@providers/LocalizationProvider';
import {createThemedStyles} from '@providers/ThemeProvider';

/**
 * Steps through weeks, months or years, as `unit` says. `onStep` gets -1 or 1.
 * `onTitlePress` makes the title a button.
 */
export default function PeriodSwitcher({
  unit,
  title,
  hasPrevious = true,
  hasNext = true,
  onStep,
  onTitlePress,
}) {
  const styles = useStyles();
  const {t} = useLocalizer();
  const titleText = (
    <AppText variant="caption" weight="medium" isCentered>
      {title}
    </AppText>
  );
  return (
    <View aria-live="polite" style={styles.switcher}>
      <IconButton
        icon="chevron-left"
        color="textSecondary"
        label={t(`periods.previous.${unit}`)}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {onTitlePress ? (
        <Touchable
          label={title}
          accessibilityHint={t('periods.jumpToDate')}
          onPress={onTitlePress}
          style={styles.title}>
          {titleText}
          <Icon name="menu-down" size={20} color="textSecondary" />
        </Touchable>
      ) : (
        titleText
      )}
      <IconButton
        icon="chevron-right"
        color="textSecondary"
        label={t(`periods.next.${unit}`)}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  title: {flexShrink: 1, flexDirection: 'row', alignItems: 'center'},
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
