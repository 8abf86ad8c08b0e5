import type { CDPSession, Page } from '@playwright/test'

export interface Variant {
  name: string
  viewport: { width: number; height: number }
  insets: { top: number; bottom: number }
  fontScale: number
  /** Whether axe checks it for accessibility violations. */
  isScanned: boolean
}

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } }

/** Large text comes last, because scaling the fonts cannot be undone. */
export const VARIANTS: Variant[] = [
  { name: 'phone', ...PHONE, fontScale: 1, isScanned: true },
  {
    name: 'small',
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    fontScale: 1,
    isScanned: false,
  },
  { name: 'large-text', ...PHONE, fontScale: 1.5, isScanned: true },
]

/** Long enough for the safe area provider and `onLayout` handlers to follow a resize. */
const LAYOUT_DELAY_MS = 350

/** Runs in the page. React Native Web has no font scale, so this applies the Text component's. */
function scaleFonts(fontScale: number): void {
  const maxScaledFontSize = 44
  const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], span, input, textarea')
  const measurements = [...elements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element)
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) }
  })
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.max(1, Math.min(fontScale, maxScaledFontSize / fontSize))
    element.style.fontSize = `${fontSize * scale}px`
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`
  }
}

export async function applyVariant(page: Page, cdp: CDPSession, variant: Variant): Promise<void> {
  await page.setViewportSize(variant.viewport)
  await cdp.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets })
  await page.waitForTimeout(LAYOUT_DELAY_MS)
  if (variant.fontScale === 1) return
  await page.evaluate(scaleFonts, variant.fontScale)
  await page.waitForTimeout(LAYOUT_DELAY_MS)
}
