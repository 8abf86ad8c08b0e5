import ShieldCheck from 'lucide-react-native/icons/shield-check'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useWindowDimensions } from 'react-native'

import { Button, Headline, Icon, InlineError, Notice, Screen, Text, XStack } from '@/components/ui'
import { BrandMark } from '@/components/app/BrandMark'
import { AppleIcon, GoogleIcon } from '@/components/welcome/providerIcons'
import { WelcomeIllustration } from '@/components/welcome/WelcomeIllustration'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useSignIn } from '@/hooks/useSignIn'
import { SESSION_EXPIRED_MESSAGE } from '@/lib/auth/session'
import { useSessionStore, type SessionEndReason } from '@/stores/sessionStore'

const COMPACT_HEIGHT = 700

const PROVIDER_BUTTONS = [
  { provider: 'apple', label: 'Continue with Apple', icon: AppleIcon, variant: 'light' },
  { provider: 'google', label: 'Continue with Google', icon: GoogleIcon, variant: 'secondary' },
] as const

const END_REASON_MESSAGES: Record<SessionEndReason, string | null> = {
  signedOut: null,
  expired: SESSION_EXPIRED_MESSAGE,
  accountDeleted: 'Your account and everything in it have been deleted.',
}

export function WelcomeScreen() {
  const { startSignIn, pendingProvider, failure } = useSignIn()
  const isOnline = useIsOnline()
  const endReason = useSessionStore((state) => state.endReason)
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT

  function renderNotice() {
    if (!isOnline) return <Notice icon={WifiOff} tone="caution" message="Needs a connection." />
    if (failure) {
      const retry = () => void startSignIn(failure.provider)
      return <InlineError message={failure.message} action={{ label: 'Retry', onPress: retry }} />
    }
    const message = endReason && END_REASON_MESSAGES[endReason]
    return message ? <Notice message={message} /> : null
  }

  const footer = (
    <>
      {renderNotice()}
      {PROVIDER_BUTTONS.map(({ provider, ...button }) => (
        <Button
          key={provider}
          {...button}
          isLoading={pendingProvider === provider}
          disabled={!isOnline || (pendingProvider !== null && pendingProvider !== provider)}
          onPress={() => void startSignIn(provider)}
        />
      ))}
      <XStack gap={6} justifyContent="center" paddingTop="$xs">
        <Icon icon={ShieldCheck} size={14} tone="neutral" />
        <Text variant="secondary">Your voice is never recorded</Text>
      </XStack>
    </>
  )

  return (
    <Screen glow="buyer" glowCenterY={isCompact ? 110 : 230} footer={footer}>
      <BrandMark />
      <WelcomeIllustration />
      <Headline variant={isCompact ? 'headline' : 'display'} accent="Hold your price.">
        {'Say it out loud.\n'}
      </Headline>
      <Text>
        Three quick drills and one live call a day, with buyers who push back. Your score is the
        price they agree to pay.
      </Text>
    </Screen>
  )
}
