import { formatClosureTitle } from '@core/route/closureText';
import type { Closure } from '@core/route/route';
import { useUnits } from '@features/shell/useSession';
import type { RouteContent } from '@state/routes/types';
import { ListGroup } from '@ui/ListGroup';
import { ListRow } from '@ui/ListRow';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ClosureAge } from './ClosureAge';
import { ClosureMap } from './ClosureMap';
import { ClosurePhoto } from './ClosurePhoto';
import { useClosureMenuActions } from './useClosureMenuActions';

interface ClosureSheetProps {
  content: RouteContent;
  closure: Closure;
  onClose: () => void;
}

export function ClosureSheet({ content, closure, onClose }: ClosureSheetProps): ReactElement {
  const routeId = content.route.id;
  const title = formatClosureTitle(closure, content, useUnits());
  const actions = useClosureMenuActions(routeId, closure);
  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <ClosurePhoto routeId={routeId} closure={closure} contentFit="contain" style={styles.photo} />
      {closure.note !== '' && <Text>{closure.note}</Text>}
      <ClosureAge closure={closure} />
      <ClosureMap lines={content.lines} closure={closure} />
      {actions.length > 0 && (
        <ListGroup>
          {actions.map(({ label, description, ...action }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              hasChevron={false}
              {...action}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 3 / 2 } });
