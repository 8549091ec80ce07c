import Row from '@components/layout/Row';
import SplitRow from '@components/layout/SplitRow';
import Stack from '@components/layout/Stack';
import AppText from '@components/text/AppText';

/**
 * The common head of a card: icon or avatar, two lines, and a `trailing` part
 * that wraps below them when space runs out. `accessory` is an icon that stays.
 */
export default function SummaryRow({
  leading,
  title,
  subtitle,
  trailing,
  accessory,
}) {
  return (
    <Row>
      {leading}
      <Stack isFlexible>
        <SplitRow trailing={trailing} minWidth={140}>
          <AppText variant="heading" isUserText>
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </SplitRow>
      </Stack>
      {accessory}
    </Row>
  );
}
