import {useMemo} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import FloatingButton, {
  FLOATING_BUTTON_CLEARANCE,
} from '@components/buttons/FloatingButton';
import Header from '@components/layout/Header';
import {pageStyles} from '@components/layout/pageStyles';
import Screen from '@components/layout/Screen';
import SectionHeader from '@components/layout/SectionHeader';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {useAccessGate} from '@providers/PaywallProvider';
import {selectCurrentStaff, selectFormerStaff} from '@redux/selectors/staff';
import FormerStaffCard from './FormerStaffCard';
import HouseholdOverview from './HouseholdOverview';
import StaffCard from './StaffCard';
import WelcomeState from './WelcomeState';

const renderCurrent = ({item}) => <StaffCard staff={item} />;
const renderFormer = ({item}) => <FormerStaffCard staff={item} />;

export default function StaffListScreen({navigation}) {
  const {t} = useLocalizer();
  const runWithAccess = useAccessGate();
  const currentStaff = useSelector(selectCurrentStaff);
  const formerStaff = useSelector(selectFormerStaff);

  const sections = useMemo(
    () =>
      [
        {key: 'current', data: currentStaff, renderItem: renderCurrent},
        {key: 'former', data: formerStaff, renderItem: renderFormer},
      ].filter(section => section.data.length > 0),
    [currentStaff, formerStaff],
  );

  const handleAdd = () =>
    runWithAccess('addStaff', () => navigation.navigate(ROUTES.staffForm, {}));

  const renderSectionHeader = ({section}) =>
    section.key === 'former' ? (
      <SectionHeader title={t('staff.former')} count={section.data.length} />
    ) : (
      <HouseholdOverview />
    );

  return (
    <Screen header={<Header title={t('tabs.staff')} />}>
      {sections.length === 0 ? (
        <WelcomeState onAdd={handleAdd} />
      ) : (
        <>
          <SectionList
            sections={sections}
            renderSectionHeader={renderSectionHeader}
            stickySectionHeadersEnabled={false}
            initialNumToRender={5}
            windowSize={7}
            contentContainerStyle={[pageStyles.content, styles.content]}
          />
          <FloatingButton label={t('staff.add')} onPress={handleAdd} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: 4, paddingBottom: FLOATING_BUTTON_CLEARANCE},
});
