import type {ReactElement} from 'react';

import {useLayout} from '../hooks/useLayout';
import {Row} from './Stack';

/** Two metric cards side by side. A narrow phone stacks them, since half its width splits a label. */
export function MetricPair({children: [first, second]}: {children: [ReactElement, ReactElement]}) {
  return useLayout().isNarrow ? (
    <>
      <Row>{first}</Row>
      <Row>{second}</Row>
    </>
  ) : (
    <Row>
      {first}
      {second}
    </Row>
  );
}
