import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import ActionRow from '@components/cards/ActionRow';
import RowGroup from '@components/cards/RowGroup';
import Header from '@components/layout/Header';
import Screen from '@components/layout/Screen';
import ScrollPage from '@components/layout/ScrollPage';
import AppText from '@components/text/AppText';
import {APP_VERSION} from '@constants/appVersion';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectNotificationPermission} from '@redux/selectors/session';
import {changeNotificationPermission} from '@redux/thunks/reminders';
import BackupSheet from './BackupSheet';
import LanguageRow from './LanguageRow';
import RestorePurchasesRow from './RestorePurchasesRow';
import SubscriptionCard from './SubscriptionCard';
import WeekStartRow from './WeekStartRow';

export default function SettingsScreen({navigation}) {
  const {t} = useLocalizer();
  const dispatch = useDispatch();
  const permission = useSelector(selectNotificationPermission);
  const [isBackupOpen, setIsBackupOpen] = useState(false);

  const openDocument = documentName =>
    navigation.navigate(ROUTES.document, {documentName});

  return (
    <Screen isGrouped header={<Header title={t('tabs.settings')} />}>
      <ScrollPage>
        <SubscriptionCard />
        <RowGroup title={t('settings.groups.general')}>
          <LanguageRow />
          <WeekStartRow />
          <ActionRow
            icon="bell-outline"
            title={t('settings.notifications')}
            value={permission && t(`settings.permissions.${permission}`)}
            onPress={() => dispatch(changeNotificationPermission())}
          />
        </RowGroup>
        <RowGroup title={t('settings.groups.records')}>
          <ActionRow
            icon="tray-arrow-up"
            title={t('settings.saveBackup')}
            onPress={() => setIsBackupOpen(true)}
          />
          <ActionRow
            icon="tray-arrow-down"
            title={t('settings.restoreBackup')}
            onPress={() => navigation.navigate(ROUTES.restore)}
          />
          <ActionRow
            icon="shield-lock-outline"
            title={t('documents.privacy.title')}
            onPress={() => openDocument('privacy')}
          />
        </RowGroup>
        <RowGroup title={t('settings.groups.subscription')}>
          <RestorePurchasesRow />
          <ActionRow
            icon="file-document-outline"
            title={t('documents.terms.title')}
            onPress={() => openDocument('terms')}
          />
        </RowGroup>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('settings.version', {version: APP_VERSION})}
        </AppText>
      </ScrollPage>
      {isBackupOpen && <BackupSheet onClosed={() => setIsBackupOpen(false)} />}
    </Screen>
  );
}
