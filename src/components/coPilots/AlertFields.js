import { useFormState } from 'react-hook-form';
import { useItemCreator } from '../../hooks/useItemCreator';
import { useAppState, useSettings } from '../../hooks/useRuntime';
import { ALERT_LABELS, getAlertMessage } from '../../lib/alertText';
import { formatCount, formatDuration, joinDetails } from '../../lib/text';
import { WEBHOOK_CAVEAT } from '../../lib/webhookText';
import {
  Button,
  ChipMultiSelect,
  ExpandableRow,
  FormField,
  ListGroup,
  Stepper,
  SwitchRow,
  TextField,
} from '../ui';

const MINUTES_STEPPER = { min: 15, max: 240, step: 15, formatValue: formatDuration };

const THRESHOLD_STEPPERS = {
  water: { ...MINUTES_STEPPER, label: 'After no water for' },
  food: { ...MINUTES_STEPPER, label: 'After no food for' },
  time: { ...MINUTES_STEPPER, max: 720, label: 'After being out for' },
  near_limit: {
    min: 10,
    max: 100,
    step: 5,
    formatValue: (percent) => `${percent}%`,
    label: 'When my total reaches',
  },
};

function describeAlert({ kind, enabled, thresholdValue, webhookIds }) {
  if (!enabled) return 'Off';
  const stepper = THRESHOLD_STEPPERS[kind];
  return joinDetails([
    stepper ? `${stepper.label} ${stepper.formatValue(thresholdValue)}` : 'As soon as I go over',
    webhookIds.length > 0 && formatCount(webhookIds.length, 'webhook'),
  ]);
}

function WebhookLinks(props) {
  const openCreator = useItemCreator('webhooks', 'WebhookEditor');
  const webhooks = useAppState((state) => state.webhooks);
  if (webhooks.length === 0) {
    return (
      <Button
        label="Message a friend too"
        icon="paper-plane-outline"
        variant="outlined"
        isCompact
        onPress={() => openCreator((webhook) => webhook && props.onChange([webhook.id]))}
      />
    );
  }
  return (
    <ChipMultiSelect
      {...props}
      label="Also send it to"
      options={webhooks.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}

export function AlertFields({ control, coPilot }) {
  const { tone } = useSettings();
  const { errors } = useFormState({ control });

  function renderAlert(alert, index) {
    const { title, icon } = ALERT_LABELS[alert.kind];
    const stepper = THRESHOLD_STEPPERS[alert.kind];
    const getProps = (fieldName) => ({ control, name: `alerts.${index}.${fieldName}` });
    return (
      <ExpandableRow
        key={alert.kind}
        icon={icon}
        tone={alert.enabled ? 'primary' : 'neutral'}
        title={title}
        detail={describeAlert(alert)}
        hasError={Boolean(errors.alerts?.[index])}
      >
        <FormField {...getProps('enabled')} component={SwitchRow} title="Use this alert" />
        {stepper && <FormField {...getProps('thresholdValue')} component={Stepper} {...stepper} />}
        <FormField
          {...getProps('message')}
          component={TextField}
          label="Your own message (optional)"
          placeholder={getAlertMessage({ ...alert, message: '' }, coPilot.tone ?? tone)}
          multiline
        />
        <FormField {...getProps('webhookIds')} component={WebhookLinks} />
      </ExpandableRow>
    );
  }

  return (
    <ListGroup title="Alerts" footnote={`Each alert comes once per event. ${WEBHOOK_CAVEAT}`}>
      {coPilot.alerts.map(renderAlert)}
    </ListGroup>
  );
}
