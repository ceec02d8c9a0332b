import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { logger } from './logger';

const EFFECTS = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics = {
  playEffect(effectName) {
    EFFECTS[effectName]().catch(logger.logError);
  },
};
