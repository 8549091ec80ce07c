import Divider from '@components/layout/Divider';
import Row from '@components/layout/Row';
import Stack from '@components/layout/Stack';
import AppText from '@components/text/AppText';
import Card from './Card';
import IconCircle from './IconCircle';

/** What a save would add. `value` is null while the form's input is invalid. */
export default function PreviewCard({caption, value, icon, tone, children}) {
  return (
    <Card>
      <Row accessible>
        <Stack isFlexible>
          <AppText variant="label" color="textSecondary">
            {caption}
          </AppText>
          <AppText variant="statistic">{value ?? '—'}</AppText>
        </Stack>
        <IconCircle icon={icon} tone={tone} size={44} />
      </Row>
      {children && <Divider />}
      {children}
    </Card>
  );
}
