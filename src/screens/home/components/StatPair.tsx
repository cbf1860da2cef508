import type {ReactElement} from 'react';

import {Row} from '../../../components';
import {useLayout} from '../../../hooks/useLayout';

/** Two stat cards side by side. A narrow phone stacks them, since half its width splits a label. */
export function StatPair({children: [first, second]}: {children: [ReactElement, ReactElement]}) {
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
