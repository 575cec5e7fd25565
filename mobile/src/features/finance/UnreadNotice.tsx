import type { UnreadRows } from '@delivery-ops/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { counted } from '../numbers/counted';

export function UnreadNotice({
  of: { unread, unreadRows },
}: {
  of: UnreadRows;
}): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (unread === 0) return null;
  return (
    <>
      <Notice message={`${counted(unread, 'row')} could not be read`}>
        <Button
          compact
          kind="outline"
          label={isOpen ? 'Hide' : 'Show'}
          expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        />
      </Notice>
      {isOpen &&
        unreadRows.map(({ problem, text }, index) => (
          <View key={index}>
            <Text variant="smallLabel">{problem}</Text>
            <Text variant="small" tone="secondary" selectable>
              {text}
            </Text>
          </View>
        ))}
      {isOpen && unread > unreadRows.length && (
        <Text
          variant="small"
          tone="secondary"
        >{`And ${counted(unread - unreadRows.length, 'more row')}`}</Text>
      )}
    </>
  );
}
