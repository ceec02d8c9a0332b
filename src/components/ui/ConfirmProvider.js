import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmContext } from '../../hooks/useConfirm';
import { Button } from './Button';
import { Column } from './Layout';
import { Dialog } from './Modal';
import { Text } from './Text';

function ConfirmDialog({ prompt, onAnswered }) {
  const [answer, setAnswer] = useState(null);
  return (
    // Answers only after closing, because iOS cannot present another modal until then.
    <Dialog
      isVisible={answer === null}
      title={prompt.title}
      onCancel={() => setAnswer(false)}
      onHidden={() => onAnswered(answer)}
    >
      <Text color="foregroundSecondary">{prompt.message}</Text>
      <Column gap="sm">
        <Button
          label={prompt.confirmLabel}
          variant={prompt.isDestructive ? 'destructive' : 'primary'}
          onPress={() => setAnswer(true)}
        />
        <Button
          label={prompt.cancelLabel ?? 'Cancel'}
          variant="outlined"
          onPress={() => setAnswer(false)}
        />
      </Column>
    </Dialog>
  );
}

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);

  const requestConfirmation = useCallback((prompt) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ prompt, resolve }));
  }, []);

  function handleAnswered(answer) {
    setRequest(null);
    request.resolve(answer);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && <ConfirmDialog prompt={request.prompt} onAnswered={handleAnswered} />}
    </ConfirmContext>
  );
}
