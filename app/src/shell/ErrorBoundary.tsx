import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { Button, Empty, Screen } from '../ui';

export function Failure({ title, text, onRetry }: { title: string; text: string; onRetry: () => void }) {
  return (
    <Screen title="Something went wrong">
      <Empty icon={CircleAlert} title={title} text={text}>
        <Button kind="main" label="Try again" onPress={onRetry} />
      </Empty>
    </Screen>
  );
}

/** Keeps a fault in one screen from taking the whole app with it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Failure
        title="This screen could not be shown"
        text="Your entries have not been touched."
        onRetry={() => this.setState({ failed: false })}
      />
    );
  }
}
