import { useIsNarrow } from '../../hooks/useIsNarrow';
import { LeadCard } from './Card';
import { Cat } from './Cat';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A lead card in which the cat introduces a screen or a result. */
export function IntroCard({ tone, mood, title, message, children }) {
  return (
    <LeadCard tone={tone}>
      <Row>
        <Cat mood={mood} size={useIsNarrow() ? 56 : 76} />
        <Column gap="xs" isFlexible>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="detail" color="foregroundSecondary">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </LeadCard>
  );
}
