import {Component, type ReactNode} from 'react';
import {Translation} from 'react-i18next';
import {Trouble} from './Trouble';

interface ErrorBoundaryProps {
  children: ReactNode;
}

/** Progress lives above this boundary, so a screen that fails loses none of it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    const onPress = () => this.setState({hasFailed: false});
    return (
      <Translation>
        {t => (
          <Trouble
            title={t('recovery.title')}
            text={t('recovery.text')}
            buttons={[{label: t('recovery.goHome'), kind: 'main', onPress}]}
          />
        )}
      </Translation>
    );
  }
}
