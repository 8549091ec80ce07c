import EmptyState from '@components/feedback/EmptyState';
import Screen from './Screen';
import ScrollPage from './ScrollPage';

/** A whole screen that holds one EmptyState. */
export default function MessageScreen({header, ...emptyStateProps}) {
  return (
    <Screen header={header}>
      <ScrollPage reachesBottomEdge>
        <EmptyState {...emptyStateProps} />
      </ScrollPage>
    </Screen>
  );
}
