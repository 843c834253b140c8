import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {Component} from 'react';
import {useTranslation} from 'app/i18n';
import {EmptyState} from './EmptyState';

function RenderErrorState({onRecover}) {
    const {t} = useTranslation();

    return (
        <EmptyState
            icon={faTriangleExclamation}
            tone="error"
            title={t('common.renderError.title')}
            message={t('common.renderError.message')}
            action={{label: t('common.renderError.action'), onPress: onRecover, testID: 'error-boundary-recover'}}
            testID="error-boundary"
        />
    );
}

/** Replaces children that throw while rendering with a button that calls `onRecover` and renders them again. */
export class ErrorBoundary extends Component {
    state = {hasError: false};

    static getDerivedStateFromError() {
        return {hasError: true};
    }

    handleRecover = () => {
        this.props.onRecover?.();
        this.setState({hasError: false});
    };

    render() {
        return this.state.hasError ? <RenderErrorState onRecover={this.handleRecover} /> : this.props.children;
    }
}
