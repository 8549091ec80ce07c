import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {GUTTER, SPACING} from '@constants/theme';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectHasSaveFailed} from '@redux/selectors/session';
import {persistLedger} from '@redux/thunks/storage';
import Banner from './Banner';

export default function SaveFailureBanner() {
  const {t} = useLocalizer();
  const dispatch = useDispatch();
  const hasSaveFailed = useSelector(selectHasSaveFailed);

  if (!hasSaveFailed) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Banner
        tone="danger"
        title={t('saveFailure.title')}
        message={t('saveFailure.message')}
        action={{
          label: t('actions.retry'),
          onPress: () => dispatch(persistLedger()),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: GUTTER, paddingBottom: SPACING.sm},
});
