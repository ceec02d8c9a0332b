import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Button,
  ChipSelect,
  EditorScreen,
  FormField,
  Notice,
  TextField,
} from '../../components/ui';
import { RequestFields, TemplateField } from '../../components/webhooks/RequestFields';
import { RequestPreview } from '../../components/webhooks/RequestPreview';
import { isSuccessStatus } from '../../domain/webhookDelivery';
import { useActions } from '../../hooks/useActions';
import { useEditorForm } from '../../hooks/useEditorForm';
import { getWebhookFormValues, webhookFormSchema } from '../../lib/forms/webhookForm';
import { WEBHOOK_TEMPLATES } from '../../lib/webhookTemplates';
import { describeResult } from '../../lib/webhookText';

const SERVICE_OPTIONS = Object.entries(WEBHOOK_TEMPLATES).map(([value, { label }]) => ({
  value,
  label,
}));

function TestResult({ result }) {
  const isSent = isSuccessStatus(result.status);
  return (
    <Notice
      tone={isSent ? 'green' : 'red'}
      icon={isSent ? 'checkmark-circle-outline' : 'alert-circle-outline'}
      title={isSent ? 'Test sent' : 'The test didn’t arrive'}
      message={describeResult(result)}
    />
  );
}

export function WebhookEditorScreen({ route }) {
  const webhook = route.params?.webhook ?? {};
  const actions = useActions();
  const [testResult, setTestResult] = useState(null);
  const { form, submitForm, confirmDeletion } = useEditorForm({
    schema: webhookFormSchema,
    defaultValues: getWebhookFormValues(webhook),
    saveValues: (values) => actions.saveWebhook({ ...values, id: webhook.id }),
  });
  const {
    control,
    formState: { isSubmitting },
  } = form;
  const values = useWatch({ control });
  const template = WEBHOOK_TEMPLATES[values.service];
  const deleteWebhook = () =>
    confirmDeletion(
      {
        title: `Delete “${webhook.name}”?`,
        message: 'It’s removed from your alerts, and messages still waiting won’t be sent.',
      },
      () => actions.deleteWebhook(webhook.id),
    );
  const selectService = (service) =>
    form.reset(getWebhookFormValues({ service, name: values.name, url: values.url }), {
      keepDefaultValues: true,
    });

  const sendTest = form.handleSubmit(async (validValues) => {
    setTestResult(null);
    setTestResult((await actions.sendTestWebhook({ ...validValues, id: webhook.id })).value);
  });

  const footer = (
    <>
      {testResult && <TestResult result={testResult} />}
      <Button
        label={isSubmitting ? 'One moment…' : 'Send test'}
        icon="paper-plane-outline"
        variant="outlined"
        isCompact
        disabled={isSubmitting}
        onPress={sendTest}
      />
    </>
  );
  return (
    <EditorScreen
      form={form}
      title={webhook.id ? 'Edit webhook' : 'New webhook'}
      onSave={submitForm}
      onDelete={webhook.id && deleteWebhook}
      footer={footer}
    >
      {webhook.url === null && (
        <Notice
          tone="yellow"
          icon="key-outline"
          title="Enter the URL again"
          message="Backups leave webhook URLs out, because they work like passwords."
        />
      )}
      <ChipSelect
        label="Send with"
        hint={template.help}
        isFlexible
        options={SERVICE_OPTIONS}
        value={values.service}
        onChange={(service) => service !== values.service && selectService(service)}
      />
      <FormField
        control={control}
        name="url"
        component={TemplateField}
        hasChips={values.method === 'GET'}
        label="URL"
        placeholder={template.exampleUrl}
        inputMode="url"
      />
      {values.service === 'telegram' && (
        <FormField
          control={control}
          name="chatId"
          component={TextField}
          label="Chat ID"
          hint="Your friend messages the bot once. The same URL ending in /getUpdates then shows their chat ID."
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FormField
        control={control}
        name="name"
        component={TextField}
        label="Name"
        placeholder="Who is it for?"
      />
      <RequestFields control={control} />
      <RequestPreview webhook={webhookFormSchema.safeParse(values).data} />
    </EditorScreen>
  );
}
