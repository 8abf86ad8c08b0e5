import { readdirSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'

import AxeBuilder from '@axe-core/playwright'
import { expect, test, type Page } from '@playwright/test'

import type { GalleryState } from './galleryState'
import { openState } from './openState'
import { applyVariant, VARIANTS } from './variants'

const STATES_DIRECTORY = path.join(__dirname, 'states')
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots')
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

function loadStates(): GalleryState[] {
  const loadModule = createRequire(__filename)
  return readdirSync(STATES_DIRECTORY).flatMap(
    (fileName) => loadModule(path.join(STATES_DIRECTORY, fileName)).states
  )
}

async function scrollToText(page: Page, text: string): Promise<void> {
  const element = page.getByText(text).first()
  await element.evaluate((node) => node.scrollIntoView({ block: 'center' }))
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  // The app has no frames, so the default mode's second page would only cost time.
  const scanner = new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_TAGS)
  const { violations } = await scanner.analyze()
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`)
  )
}

for (const state of loadStates()) {
  test(state.name, async ({ page, baseURL }) => {
    const uncaughtErrors: string[] = []
    page.on('pageerror', (error) => uncaughtErrors.push(error.message))
    const cdp = await page.context().newCDPSession(page)
    await openState(page, state, baseURL!)

    for (const variant of VARIANTS) {
      await applyVariant(page, cdp, variant)
      if (state.scrollToText) await scrollToText(page, state.scrollToText)
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, variant.name, `${state.name}.png`),
      })
      if (variant.isScanned) {
        expect.soft(await findAccessibilityViolations(page), variant.name).toEqual([])
      }
    }

    expect(uncaughtErrors).toEqual([])
  })
}
