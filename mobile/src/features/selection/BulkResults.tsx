import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { PinnedBar } from '../../components/Page';
import { Row, RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import type { BulkOutcome } from './bulk-outcome';

interface Props extends BulkOutcome {
  /** For a run that is still under way. */
  progress?: { done: number; total: number };
  /** Shown under the title: a tally, say. */
  children?: ReactNode;
  onOpen: (id: string) => void;
  onDone: () => void;
}

/** How an action on several records went. It takes its list's place until Done. */
export function BulkResults({
  title,
  rows,
  progress,
  children,
  onOpen,
  onDone,
}: Props): ReactElement {
  return (
    <View className="flex-1">
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-3 p-4">
            <Text variant="title" role="heading" aria-live="polite">
              {title}
            </Text>
            {progress && <ProgressBar {...progress} />}
            {children}
          </View>
        }
        renderItem={({ item: { id, name, message } }) => (
          <View className="px-4 pb-3">
            <RowGroup>
              <Row
                icon="alert-circle-outline"
                tone="red"
                label={name}
                detail={message}
                onPress={() => onOpen(id)}
              />
            </RowGroup>
          </View>
        )}
      />
      <PinnedBar>
        <Button label="Done" busy={progress !== undefined} onPress={onDone} />
      </PinnedBar>
    </View>
  );
}

function ProgressBar({ done, total }: NonNullable<Props['progress']>): ReactElement {
  return (
    <View
      role="progressbar"
      aria-label="Progress"
      aria-valuemax={total}
      aria-valuenow={done}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      <View className="h-2 bg-brand" style={{ width: `${(100 * done) / total}%` }} />
    </View>
  );
}
