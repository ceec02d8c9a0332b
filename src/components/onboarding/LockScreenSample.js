import { DEFAULT_CO_PILOT } from '../../domain/coPilots';
import { useNow } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { PALETTES } from '../../theme/palettes';
import { PaletteContext, useThemeName } from '../../theme/ThemeProvider';
import { ReminderPreview } from '../notifications/ReminderPreview';
import { Column, Icon, LeadCard, Text } from '../ui';

export function LockScreenSample() {
  const { formatTime } = useFormatter();
  const isNarrow = useIsNarrow();
  const now = useNow();
  return (
    <PaletteContext value={PALETTES[useThemeName()].dark}>
      <LeadCard gap="lg">
        {!isNarrow && (
          <Column isCentered>
            <Icon name="lock-closed" size={18} color="foregroundSecondary" />
            <Text variant="hero">{formatTime(now)}</Text>
          </Column>
        )}
        <ReminderPreview reminder={DEFAULT_CO_PILOT.reminders[0]} coPilot={DEFAULT_CO_PILOT} />
      </LeadCard>
    </PaletteContext>
  );
}
