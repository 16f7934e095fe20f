import { Component } from 'react';
import { recoverFromCrash, reportCrash } from '../../services/crashes.js';
import Crashed from './Crashed.jsx';

/** Reports a screen that could not be drawn, and offers a way back. */
class CrashBoundary extends Component {
  constructor(props) {
    super(props);
    this.state = { crashed: false };
  }

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  startAgain = () => {
    recoverFromCrash();
    this.setState({ crashed: false });
  };

  render() {
    const { children } = this.props;
    const { crashed } = this.state;
    return crashed ? <Crashed onBack={this.startAgain} /> : children;
  }
}

export default CrashBoundary;
