import TextSections from '@components/cards/TextSections';
import Header from '@components/layout/Header';
import Screen from '@components/layout/Screen';
import ScrollPage from '@components/layout/ScrollPage';
import {useLocalizer} from '@providers/LocalizationProvider';

export default function DocumentScreen({navigation, route}) {
  const {t} = useLocalizer();
  const {documentName} = route.params;
  return (
    <Screen
      header={
        <Header
          title={t(`documents.${documentName}.title`)}
          onBack={() => navigation.goBack()}
        />
      }>
      <ScrollPage reachesBottomEdge>
        <TextSections documentName={documentName} />
      </ScrollPage>
    </Screen>
  );
}
