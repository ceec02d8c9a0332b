import { useState } from 'react';
import {
  ExactAlarmNotice,
  PermissionNotice,
} from '../../components/notifications/NotificationNotices';
import { LockScreenSample } from '../../components/onboarding/LockScreenSample';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { ThemePicker } from '../../components/settings/ThemePicker';
import { Button, OptionCards, SegmentedControl } from '../../components/ui';
import { FREE_THEMES } from '../../domain/freeTier';
import { useActions } from '../../hooks/useActions';
import { useBackButton } from '../../hooks/useBackButton';
import { useAppState, useServices, useSettings } from '../../hooks/useRuntime';
import { MODE_OPTIONS, TONE_OPTIONS, UNIT_STANDARD_OPTIONS } from '../../lib/labels';

const STANDARDS_BY_REGION = { US: 'std_us', AU: 'std_au', NZ: 'std_au' };

function PermissionButtons({ onFinish }) {
  const actions = useActions();
  const { systemSettings } = useServices();
  const isAnswered = useAppState((state) => state.notifPermission !== 'unknown');

  async function requestPermission() {
    const { value: permission } = await actions.requestNotificationPermission();
    if (permission === 'granted' && !systemSettings.needsExactAlarmPermission) onFinish();
  }

  if (isAnswered) return <Button label="Get started" onPress={onFinish} />;
  return (
    <>
      <Button label="Not now" variant="plain" isCompact onPress={onFinish} />
      <Button label="Allow notifications" icon="notifications" onPress={requestPermission} />
    </>
  );
}

export function OnboardingScreen() {
  const { previewSettings, completeOnboarding } = useActions();
  const settings = useSettings();
  const regionCode = useAppState((state) => state.locale.regionCode);
  const isDenied = useAppState((state) => state.notifPermission === 'denied');
  const [stepIndex, setStepIndex] = useState(0);
  const [unitStandard, setUnitStandard] = useState(STANDARDS_BY_REGION[regionCode] ?? 'uk');
  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useBackButton(stepIndex > 0, showPreviousStep);

  const steps = [
    {
      mood: 'attentive',
      title: 'Hello, I’m your co-pilot',
      subtitle: 'I help you drink no more than you meant to. How do you count your drinks?',
      children: (
        <OptionCards
          label="Unit standard"
          options={UNIT_STANDARD_OPTIONS}
          value={unitStandard}
          onChange={setUnitStandard}
        />
      ),
    },
    {
      mood: 'happy',
      title: 'How should I talk to you?',
      subtitle: 'It only changes my words, never the numbers.',
      children: (
        <OptionCards
          label="Tone"
          options={TONE_OPTIONS}
          value={settings.tone}
          onChange={(tone) => previewSettings({ tone })}
        />
      ),
    },
    {
      mood: 'winking',
      title: 'Pick your look',
      subtitle: 'Dark is easier on the eyes in a dim bar.',
      children: (
        <>
          <ThemePicker
            themes={FREE_THEMES}
            value={settings.theme}
            onChange={(theme) => previewSettings({ theme })}
          />
          <SegmentedControl
            options={MODE_OPTIONS}
            value={settings.mode}
            onChange={(mode) => previewSettings({ mode })}
          />
        </>
      ),
    },
    {
      mood: 'attentive',
      title: isDenied ? 'No problem' : 'Keep your phone locked',
      subtitle: isDenied
        ? 'You can change your mind at any time.'
        : 'I’ll show your pace on the lock screen, where one tap logs a drink.',
      children: (
        <>
          <ExactAlarmNotice />
          {isDenied ? <PermissionNotice /> : <LockScreenSample />}
        </>
      ),
      footer: <PermissionButtons onFinish={() => completeOnboarding({ unitStandard })} />,
    },
  ];

  return (
    <OnboardingStep
      stepIndex={stepIndex}
      stepCount={steps.length}
      onBack={showPreviousStep}
      footer={<Button label="Continue" onPress={() => setStepIndex(stepIndex + 1)} />}
      {...steps[stepIndex]}
    />
  );
}
