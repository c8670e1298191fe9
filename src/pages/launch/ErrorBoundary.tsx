import { Component, type ReactNode } from "react";
import { DialogProvider } from "../../components/dialog/DialogProvider";
import { RecoveryScreen } from "./RecoveryScreen";

type State = { hasError: boolean };

/** Replaces its children after a render error, and mounts them afresh on request. It writes nothing. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <DialogProvider>
        <RecoveryScreen onReopen={() => this.setState({ hasError: false })} />
      </DialogProvider>
    ) : (
      this.props.children
    );
  }
}
