import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { useSettings } from '../../hooks/useRuntime';
import { CHALLENGE_STATE_PILLS, getChallengeMessage } from '../../lib/challengeText';
import { formatCount } from '../../lib/text';
import { TONE_ROLES } from '../../theme/palettes';
import { useColors } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Cat, Column, LeadCard, Pill, Text } from '../ui';

const RING_SIZE = 184;
const RING_WIDTH = 14;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

function ProgressRing({ ratio, color, children }) {
  const colors = useColors();
  const circleProps = {
    cx: CENTER,
    cy: CENTER,
    r: RADIUS,
    fill: 'none',
    stroke: colors[color],
    strokeWidth: RING_WIDTH,
  };
  return (
    <View accessible>
      <Svg aria-hidden width={RING_SIZE} height={RING_SIZE}>
        <Circle {...circleProps} strokeOpacity={0.15} />
        <Circle
          {...circleProps}
          strokeLinecap="round"
          strokeDasharray={`${ratio * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Column isCentered style={[StyleSheet.absoluteFill, styles.ringContent]}>
        {children}
      </Column>
    </View>
  );
}

export function ChallengeCard({ challenge }) {
  const { tone } = useSettings();
  const { state, completedDays, completedRatio, targetDays } = challenge;
  const pill = CHALLENGE_STATE_PILLS[state];
  return (
    <LeadCard tone={pill.tone}>
      <Column gap="md" isCentered>
        <ProgressRing ratio={completedRatio} color={TONE_ROLES[pill.tone].content}>
          <Cat mood={state === 'broken' ? 'attentive' : 'happy'} size={46} />
          <Text variant="hero">{completedDays}</Text>
          <Text variant="detail" color="foregroundSecondary">
            of {formatCount(targetDays, 'day')}
          </Text>
        </ProgressRing>
        <Pill {...pill} />
        <Text isCentered>{getChallengeMessage(challenge, tone)}</Text>
      </Column>
    </LeadCard>
  );
}

const styles = StyleSheet.create({
  ringContent: { justifyContent: 'center', paddingBottom: spacing.sm },
});
