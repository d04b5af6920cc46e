import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {FailurePage} from './FailurePage';

/** Replaces children that throw while rendering with a page whose button mounts them afresh. */
export class RenderErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (this.state.hasError) {
      return <RenderFailure onReset={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}

function RenderFailure({onReset}) {
  const {t} = useTranslation();
  return (
    <FailurePage
      title={t('failure.render.title')}
      message={t('failure.render.message')}
      actionLabel={t('failure.render.action')}
      onAction={onReset}
    />
  );
}
