import { colors } from '@/lib/theme'

export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.page },
}
