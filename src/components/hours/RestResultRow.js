import Badge from '@components/feedback/Badge';
import SplitRow from '@components/layout/SplitRow';
import AppText from '@components/text/AppText';

export default function RestResultRow({text, badge}) {
  return (
    <SplitRow trailing={<Badge {...badge} />}>
      <AppText>{text}</AppText>
    </SplitRow>
  );
}
