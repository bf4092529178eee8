import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';
import { spacing } from './tokens';

interface ListGroupProps extends PropsWithChildren {
  dividerInset?: number;
}

/** A card of rows with a divider between each two. */
export function ListGroup({ dividerInset = spacing.lg, children }: ListGroupProps): ReactElement {
  return (
    <Card isPadded={false}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
