import {ScrollView, View} from 'react-native';
import Touchable from '@components/buttons/Touchable';
import AppText from '@components/text/AppText';
import {SPACING} from '@constants/theme';
import {createThemedStyles} from '@providers/ThemeProvider';

/** `options` are `{value, title}`. The row scrolls when large text overflows it. */
export default function SegmentTabs({options, value, onChange}) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabList}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              label={option.title}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selected]}>
              <AppText
                variant="caption"
                weight={isSelected ? 'semiBold' : 'medium'}
                color={isSelected ? 'primaryText' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}>
                {option.title}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tabList: {borderBottomWidth: 1, borderBottomColor: colors.divider},
  content: {flexGrow: 1, paddingHorizontal: SPACING.xs},
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selected: {borderBottomColor: colors.primaryText},
}));
