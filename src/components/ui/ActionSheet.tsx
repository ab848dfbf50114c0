import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/theme';

import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  actions: readonly SheetAction[];
}

/** A menu. Choosing an action calls `onClose` and then the action's `onPress`. */
export function ActionSheet({ isOpen, onClose, title, actions }: ActionSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'critical' : 'primary'}
            hasChevron={false}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
