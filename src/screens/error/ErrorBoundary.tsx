import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/ScreenFrame';

function RenderErrorScreen({ onReset }: { onReset(): void }) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <View style={styles.center}>
        <EmptyState
          icon={TriangleAlert}
          title={t('shell.renderError.title')}
          message={t('shell.renderError.message')}
        >
          <Button label={t('shell.renderError.action')} onPress={onReset} />
        </EmptyState>
      </View>
    </ScreenFrame>
  );
}

/** Replaces its children after a render error. A reset mounts them again in their initial state. */
export class ErrorBoundary extends Component<
  PropsWithChildren<{ onError?(): void }>,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch() {
    this.props.onError?.();
  }

  override render() {
    if (this.state.hasError) {
      return (
        <RenderErrorScreen onReset={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, justifyContent: 'center' },
});
