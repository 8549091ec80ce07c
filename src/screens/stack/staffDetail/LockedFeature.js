import Button from '@components/buttons/Button';
import EmptyState from '@components/feedback/EmptyState';
import ScrollPage from '@components/layout/ScrollPage';
import {useLocalizer} from '@providers/LocalizationProvider';

export default function LockedFeature({onUnlock, ...emptyStateProps}) {
  const {t} = useLocalizer();
  return (
    <ScrollPage reachesBottomEdge>
      <EmptyState {...emptyStateProps}>
        <Button
          icon="star-four-points"
          title={t('paywall.unlock')}
          onPress={onUnlock}
        />
      </EmptyState>
    </ScrollPage>
  );
}
