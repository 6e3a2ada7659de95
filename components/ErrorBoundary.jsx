import { Component } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { StateView } from './StateView';

function RecoveryScreen({ onRetry }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <StateView
        kind="error"
        icon="construct"
        title="Something went wrong"
        message="Pedalume ran into a problem. Your bookings and rides are safe."
        onAction={onRetry}
      />
    </View>
  );
}

/** Replaces a subtree that failed to render with a recovery screen, and calls `onError(error, errorInfo)`. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error, errorInfo) {
    this.props.onError(error, errorInfo);
  }

  render() {
    if (this.state.hasError) {
      return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
