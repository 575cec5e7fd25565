import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Card } from '../../components/Card';
import { IconSquare } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useNavigator } from '../../services/navigation';
import { isTextLarge } from '../../theme/typography';

const shortcuts = [
  { screen: 'BillPayments', label: 'Bills', icon: 'flash-outline', tone: 'amber' },
  { screen: 'Billers', label: 'Billers', icon: 'pulse-outline', tone: 'cyan' },
  { screen: 'Withdrawals', label: 'Withdrawals', icon: 'wallet-outline', tone: 'blue' },
  { screen: 'PaymentCases', label: 'Cases', icon: 'flag-outline', tone: 'violet' },
  { screen: 'Report', label: 'Report', icon: 'calculator-outline', tone: 'green' },
  { screen: 'Statements', label: 'Statements', icon: 'git-compare-outline', tone: 'brand' },
  { screen: 'RefundsDue', label: 'Refunds due', icon: 'return-down-back-outline', tone: 'amber' },
] as const;

export function Shortcuts(): ReactElement {
  const navigator = useNavigator();
  return (
    <Card className="flex-row flex-wrap p-1.5">
      {shortcuts.map(({ screen, label, icon, tone }) => (
        <Pressable
          key={screen}
          role="button"
          onPress={() => navigator.navigate(screen)}
          className={`items-center gap-1.5 rounded-md px-1 py-2.5 active:bg-muted ${isTextLarge ? 'min-w-[50%]' : 'min-w-[25%]'}`}
        >
          <IconSquare icon={icon} tone={tone} />
          <Text variant="micro">{label}</Text>
        </Pressable>
      ))}
    </Card>
  );
}
