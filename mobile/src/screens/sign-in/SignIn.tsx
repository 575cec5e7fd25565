import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { Icon, IconSquare } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { SignInHero } from '../../features/sign-in/SignInHero';
import { useSignIn } from '../../features/sign-in/use-sign-in';
import { useSession } from '../../store/session';
import { brandGradient } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';

export function SignIn(): ReactElement {
  const { start, busy, problem } = useSignIn();
  const endedBy = useSession((session) => session.endedBy);
  const { colors } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const isRefused = endedBy === 'noAccess';

  return (
    <ScrollView role="main" contentContainerClassName="grow">
      <SignInHero />
      <View className="-mt-10 items-center gap-3 px-6">
        <Card className="p-2">
          <IconSquare icon="navigate" size={64} />
        </Card>
        <Text variant="display" role="heading" className="mt-1 text-center">
          Delivery{' '}
          <Text variant="display" tone="brand">
            Ops
          </Text>
        </Text>
        <Text tone="secondary" className="max-w-72 text-center">
          Orders, riders, stores and payments, live from wherever you are.
        </Text>
      </View>
      <View className="gap-3 px-6 pt-8" style={{ paddingBottom: bottom + 32 }}>
        {isRefused && <Notice tone="red" icon="lock-closed-outline" message="No admin access" />}
        {endedBy === 'expired' && <Notice message="Your session has ended. Sign in again." />}
        {problem && !isRefused ? <Notice tone="red" message={problem} /> : null}
        <Pressable
          role="button"
          aria-busy={busy}
          disabled={busy}
          onPress={start}
          className="overflow-hidden rounded-lg active:opacity-80"
        >
          <LinearGradient colors={brandGradient}>
            <View className="min-h-14 flex-row items-center justify-center gap-2 px-4 py-2">
              <Text variant="heading" tone="inverse" className="shrink text-center">
                Sign in with your organisation
              </Text>
              {busy ? (
                <ActivityIndicator aria-hidden color={colors.inverse} />
              ) : (
                <Icon name="arrow-forward" tone="inverse" />
              )}
            </View>
          </LinearGradient>
        </Pressable>
        <Text variant="small" tone="secondary" className="text-center">
          {isRefused
            ? 'Ask a super admin to invite or enable this account, or use another.'
            : 'For platform staff with an administrator account.'}
        </Text>
      </View>
    </ScrollView>
  );
}
