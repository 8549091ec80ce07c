import {StyleSheet, View} from 'react-native';
import IconButton from '@components/buttons/IconButton';
import AppText from '@components/text/AppText';
import {GUTTER, HEADER_HEIGHT, SPACING} from '@constants/theme';
import {useLocalizer} from '@providers/LocalizationProvider';

/** `children` are the trailing icon buttons. */
export default function Header({title, onBack, children}) {
  const {t} = useLocalizer();
  return (
    <View style={[styles.header, !onBack && styles.withoutBack]}>
      {onBack && (
        <IconButton
          icon="chevron-left"
          size={30}
          label={t('actions.back')}
          onPress={onBack}
        />
      )}
      <View style={styles.title}>
        {title && (
          <AppText variant="title" role="heading">
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: SPACING.xs,
  },
  withoutBack: {paddingStart: GUTTER},
  title: {flex: 1},
});
