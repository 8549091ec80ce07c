import {SectionList} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import EmptyState from '@components/feedback/EmptyState';
import ReminderBanner from '@components/feedback/ReminderBanner';
import Header from '@components/layout/Header';
import {pageStyles} from '@components/layout/pageStyles';
import Screen from '@components/layout/Screen';
import ScrollPage from '@components/layout/ScrollPage';
import SectionHeader from '@components/layout/SectionHeader';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {
  selectDeadlineSections,
  selectShowsReminderBanner,
} from '@redux/selectors/deadlines';
import DeadlineRow from './DeadlineRow';

const renderDeadline = ({item}) => <DeadlineRow deadline={item} />;

export default function DeadlinesScreen({navigation}) {
  const {t} = useLocalizer();
  const sections = useSelector(selectDeadlineSections);
  const showsReminderBanner = useSelector(selectShowsReminderBanner);

  const renderSectionHeader = ({section}) => (
    <SectionHeader
      title={t(`deadlines.groups.${section.key}`)}
      count={section.count}
    />
  );

  return (
    <Screen header={<Header title={t('tabs.deadlines')} />}>
      {sections.length === 0 ? (
        <ScrollPage>
          <EmptyState
            icon="calendar-clock-outline"
            title={t('deadlines.empty.title')}
            message={t('deadlines.empty.householdMessage')}>
            <Button
              variant="outline"
              title={t('deadlines.empty.goToStaff')}
              onPress={() => navigation.navigate(ROUTES.staff)}
            />
          </EmptyState>
        </ScrollPage>
      ) : (
        <SectionList
          sections={sections}
          renderItem={renderDeadline}
          renderSectionHeader={renderSectionHeader}
          ListHeaderComponent={showsReminderBanner ? ReminderBanner : null}
          stickySectionHeadersEnabled={false}
          initialNumToRender={20}
          contentContainerStyle={[
            pageStyles.content,
            pageStyles.sectionedContent,
          ]}
        />
      )}
    </Screen>
  );
}
