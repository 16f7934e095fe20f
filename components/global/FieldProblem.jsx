import { useContext, useEffect, useRef } from 'react';
import { FaultContext, ScrollerContext } from '../../hooks/faults.js';
import Problem from './Problem.jsx';

/** A problem that a failed form goes to. `field` and `input` are refs to what it is about. */
function FieldProblem({ field, input, ...props }) {
  const noteFault = useContext(FaultContext);
  const scroller = useContext(ScrollerContext);
  const problem = useRef(null);
  useEffect(
    () => noteFault?.({ problem, field: field ?? problem, input, scroller }),
    [noteFault, field, input, scroller],
  );
  return <Problem ref={problem} {...props} />;
}

export default FieldProblem;
