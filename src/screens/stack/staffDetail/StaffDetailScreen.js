import {useState} from 'react';
import {useSelector} from 'react-redux';
import IconButton from '@components/buttons/IconButton';
import SegmentTabs from '@components/inputs/SegmentTabs';
import Header from '@components/layout/Header';
import Screen from '@components/layout/Screen';
import {ROUTES} from '@navigation/routes';
import {useLocalizer} from '@providers/LocalizationProvider';
import {usePaywall} from '@providers/PaywallProvider';
import {selectIsAllowed, selectStaff} from '@redux/selectors/staff';
import ExportSheet from '../export/ExportSheet';
import DeadlinesSegment from './deadlines/DeadlinesSegment';
import HoursSegment from './hours/HoursSegment';
import LeaveSegment from './leave/LeaveSegment';
import NotesSegment from './notes/NotesSegment';
import PaySegment from './pay/PaySegment';
import ProfileHeader from './ProfileHeader';

const SEGMENTS = {
  deadlines: DeadlinesSegment,
  hours: HoursSegment,
  leave: LeaveSegment,
  pay: PaySegment,
  notes: NotesSegment,
};

/**
 * Beside `staffId` and `segment`, the params hold what a segment shows:
 * `hoursDate` (its month), `openDate` (a day's sheet) and `leaveDate` (its year).
 */
function StaffDetail({navigation, route}) {
  const {staffId, segment = 'deadlines'} = route.params;
  const {t} = useLocalizer();
  const staff = useSelector(state => selectStaff(state, staffId));
  const canEstimatePay = useSelector(state =>
    selectIsAllowed(state, 'estimatePay'),
  );
  const openPaywall = usePaywall();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const Segment = SEGMENTS[segment];

  function handleSegmentChange(value) {
    navigation.setParams({segment: value});
    if (value === 'pay' && !canEstimatePay) {
      openPaywall({reason: 'estimatePay'});
    }
  }

  return (
    <Screen
      header={
        <Header onBack={() => navigation.goBack()}>
          <IconButton
            icon="export-variant"
            label={t('export.title')}
            onPress={() => setIsExportOpen(true)}
          />
          <IconButton
            icon="pencil-outline"
            label={t('staff.edit')}
            onPress={() => navigation.navigate(ROUTES.staffForm, {staffId})}
          />
        </Header>
      }>
      <ProfileHeader staff={staff} />
      <SegmentTabs
        options={Object.keys(SEGMENTS).map(value => ({
          value,
          title: t(`segments.${value}`),
        }))}
        value={segment}
        onChange={handleSegmentChange}
      />
      <Segment staff={staff} />
      {isExportOpen && (
        <ExportSheet staff={staff} onClosed={() => setIsExportOpen(false)} />
      )}
    </Screen>
  );
}

/** A reminder tap can change `staffId`. The key then closes the open sheets. */
export default function StaffDetailScreen(screenProps) {
  return (
    <StaffDetail key={screenProps.route.params.staffId} {...screenProps} />
  );
}
