import { openURL } from 'expo-linking'
import { Platform } from 'react-native'

const SUBSCRIPTION_SETTINGS_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions'

/** Only the store can change or cancel a subscription. */
export function openSubscriptionSettings(): Promise<unknown> {
  return openURL(SUBSCRIPTION_SETTINGS_URL)
}
