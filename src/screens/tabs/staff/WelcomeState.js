import {useEffect, useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import HouseIllustration from '@components/charts/HouseIllustration';
import Banner from '@components/feedback/Banner';
import EmptyState from '@components/feedback/EmptyState';
import Row from '@components/layout/Row';
import ScrollPage from '@components/layout/ScrollPage';
import AppText from '@components/text/AppText';
import Icon from '@components/text/Icon';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectSettings} from '@redux/selectors/session';
import {settingsChanged} from '@redux/slices/settingsSlice';

export default function WelcomeState({onAdd}) {
  const {t} = useLocalizer();
  const dispatch = useDispatch();
  const firstLaunchDone = useSelector(
    state => selectSettings(state).firstLaunchDone,
  );
  const [isFirstLaunch] = useState(!firstLaunchDone);

  // A small phone needs the room for the button and the first-run notice.
  const isShortScreen = useWindowDimensions().height < 700;

  useEffect(() => {
    dispatch(settingsChanged({firstLaunchDone: true}));
  }, [dispatch]);

  return (
    <ScrollPage>
      <EmptyState
        illustration={
          <HouseIllustration size={isShortScreen ? 88 : 184} showsAddSign />
        }
        title={t('welcome.title')}
        message={t('welcome.message')}>
        <Button icon="plus" title={t('welcome.addFirst')} onPress={onAdd} />
        <Row gap="xs" style={styles.privacyNote}>
          <Icon name="shield-lock-outline" size={16} color="textSecondary" />
          <AppText variant="caption" color="textSecondary">
            {t('welcome.private')}
          </AppText>
        </Row>
      </EmptyState>
      {isFirstLaunch && <Banner message={t('welcome.disclaimer')} />}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({privacyNote: {justifyContent: 'center'}});
