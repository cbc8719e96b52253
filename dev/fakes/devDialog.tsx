import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { create } from 'zustand';
import { Button } from '../../src/shared/ui/Button';
import { Text } from '../../src/shared/ui/Text';

interface DevDialog {
  title: string;
  content: ReactNode;
  close: () => void;
}

const useDevDialog = create<DevDialog | null>(() => null);

/** Shows what the system or another app would show. Resolves to null when it is just closed. */
export function showDevDialog<Result>(
  title: string,
  renderContent: (submit: (result: Result) => void) => ReactNode,
): Promise<Result | null> {
  return new Promise((resolve) => {
    function submit(result: Result | null) {
      useDevDialog.setState(null, true);
      resolve(result);
    }
    useDevDialog.setState({ title, content: renderContent(submit), close: () => submit(null) }, true);
  });
}

export function DevDialogHost(): ReactElement | null {
  const dialog = useDevDialog();
  if (!dialog) return null;
  return (
    <Modal transparent aria-label={dialog.title} onRequestClose={dialog.close}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 justify-center bg-black/40 p-4">
        <View className="w-full max-w-content gap-3 self-center rounded-3xl bg-surface p-5">
          <Text variant="overline" color="caption">
            Simulation
          </Text>
          <Text role="heading" variant="heading">
            {dialog.title}
          </Text>
          {dialog.content}
          <Button variant="muted" label="Back to Prijato" onPress={dialog.close} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
