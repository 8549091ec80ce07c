import {useState} from 'react';
import {useSelector} from 'react-redux';
import Banner from '@components/feedback/Banner';
import Header from '@components/layout/Header';
import Screen from '@components/layout/Screen';
import ScrollPage from '@components/layout/ScrollPage';
import {REFERENCE_KEYS} from '@domain/referenceValues';
import {useLocalizer} from '@providers/LocalizationProvider';
import {selectReferenceValues} from '@redux/selectors/reference';
import ReferenceCard from './ReferenceCard';
import ReferenceEditSheet from './ReferenceEditSheet';

export default function ReferenceScreen() {
  const {t} = useLocalizer();
  const referenceValues = useSelector(selectReferenceValues);
  const [editedKey, setEditedKey] = useState(null);

  return (
    <Screen isGrouped header={<Header title={t('tabs.reference')} />}>
      <ScrollPage>
        <Banner message={t('reference.notice')} />
        {REFERENCE_KEYS.map(key => (
          <ReferenceCard
            key={key}
            reference={referenceValues[key]}
            onEdit={() => setEditedKey(key)}
          />
        ))}
      </ScrollPage>
      {editedKey && (
        <ReferenceEditSheet
          reference={referenceValues[editedKey]}
          onClosed={() => setEditedKey(null)}
        />
      )}
    </Screen>
  );
}
