import { Component, type ReactNode } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { AppText } from '@/components/ui/AppText';
import { i18n } from '@/i18n';

interface ErrorBoundaryProps {
  /** Drawn above the message, so that a broken screen can still be left. */
  header?: ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { failure: string | null }> {
  override state: { failure: string | null } = { failure: null };

  static getDerivedStateFromError(error: unknown) {
    return { failure: String(error) };
  }

  override render() {
    if (this.state.failure === null) return this.props.children;
    return (
      <Screen header={this.props.header} testID="crashed">
        <EmptyState
          icon="alert-circle-outline"
          tone="bad"
          title={i18n.t('crash.title')}
          body={i18n.t('crash.body')}
          action={{ label: i18n.t('retry'), onPress: () => this.setState({ failure: null }) }}
        >
          <AppText variant="help" tone="quiet" selectable>
            {this.state.failure}
          </AppText>
        </EmptyState>
      </Screen>
    );
  }
}
