import { useIsFocused } from '@react-navigation/native';
import { Component, type PropsWithChildren } from 'react';

class Boundary extends Component<
  PropsWithChildren<{ isFocused: boolean }>,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidUpdate() {
    if (this.state.hasError && this.props.isFocused) {
      this.setState({ hasError: false });
    }
  }

  override render() {
    // A focused tab renders again. If it throws again, React passes the error to the next boundary.
    return this.state.hasError && !this.props.isFocused
      ? null
      : this.props.children;
  }
}

/** Keeps a render error in a hidden tab from replacing the screen that is in use. */
export function HiddenTabBoundary({ children }: PropsWithChildren) {
  return <Boundary isFocused={useIsFocused()}>{children}</Boundary>;
}
