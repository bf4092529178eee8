import { useCallback } from 'react';

import type { ButtonAction } from './Button';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { SheetPanel } from './overlay/SheetPanel';
import { useModalLayer } from './overlay/useModalLayer';

export interface MenuAction extends ButtonAction {
  description?: string;
  isDestructive?: boolean;
}

interface ActionMenuOptions {
  title: string;
  actions: readonly MenuAction[];
}

/** Returns a function that opens a sheet of actions. The sheet closes before an action runs. */
export function useActionMenu(): (options: ActionMenuOptions) => void {
  const openLayer = useModalLayer();
  return useCallback(
    ({ title, actions }) =>
      openLayer((closeLayer) => (
        <SheetPanel title={title} onClose={closeLayer}>
          <ListGroup>
            {actions.map((action) => (
              <ListRow
                key={action.label}
                title={action.label}
                subtitle={action.description}
                icon={action.icon}
                isDestructive={action.isDestructive}
                hasChevron={false}
                onPress={() => {
                  closeLayer();
                  action.onPress();
                }}
              />
            ))}
          </ListGroup>
        </SheetPanel>
      )),
    [openLayer],
  );
}
